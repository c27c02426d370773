test.each(['pdf-lib', '@pdf-lib/fontkit', 'jszip'])(
  'importing the tax outputs does not evaluate %s',
  (name) => {
    const moduleFactory = jest.fn(() => ({}));
    jest.doMock(name, moduleFactory);
    jest.isolateModules(() => jest.requireActual('@/features/reports/services/tax-files'));
    expect(moduleFactory).not.toHaveBeenCalled();
  },
);
