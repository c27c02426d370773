export type Exports = object;
