// Firebase captures `fetch` when it loads, so the spy must be installed before any import.
jest.spyOn(globalThis, 'fetch');
