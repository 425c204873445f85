import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceServices } from '../device.ts';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const vault = new Map();
  return {
    // The real function checks the key and the value.
    setItemAsync: (key, value) =>
      jest
        .requireActual('expo-secure-store')
        .setItemAsync(key, value)
        .then(() => vault.set(key, value)),
    getItemAsync: async (key) => vault.get(key) ?? null,
    deleteItemAsync: async (key) => vault.delete(key),
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { tokens, sharePdf, storage } = deviceServices('https://graat.example.com');

test('the token goes to the secure store, under a key that it accepts, and nowhere else', async () => {
  await tokens.write('secret');
  expect([await tokens.read(), await storage.getAllKeys()]).toEqual(['secret', []]);
  await tokens.erase();
  expect(await tokens.read()).toBeNull();
});

test('an invoice is printed on A4 and shared as a file with its number, also a second time', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'random-name.pdf');
    printed.create();
    await printed.write(html);
    return printed;
  });
  for (const html of ['first', 'second']) await sharePdf({ fileName: 'ZS-2026-0001.pdf', html });
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType, await new File(uri).text()]).toEqual([
    expect.stringMatching(/^file:.*\/ZS-2026-0001\.pdf$/),
    'application/pdf',
    'second',
  ]);
});
