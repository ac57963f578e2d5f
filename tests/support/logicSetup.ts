// Failures are caused on purpose, by the thousand. A test that cares reads them from the spy.
beforeEach(() => {
  jest
    .spyOn(console, "warn")
    .mockClear()
    .mockImplementation(() => {});
});
