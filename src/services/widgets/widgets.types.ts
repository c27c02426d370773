export type Widgets = object;
