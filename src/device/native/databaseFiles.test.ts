import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { type DB, isSQLCipher, open } from '@op-engineering/op-sqlite';

import { createNativeDatabaseFiles } from './databaseFiles';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

const KEY_HEX = 'ab'.repeat(32);
const connection = { executeRaw: jest.fn(), closeAsync: jest.fn() };
const openDatabase = () => createNativeDatabaseFiles().open('agent.db', KEY_HEX);

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isSQLCipher).mockReturnValue(true);
  jest.mocked(open).mockReturnValue(connection as unknown as DB);
  connection.executeRaw.mockResolvedValue({ rawRows: [['1']] });
});

it('refuses to start in a build without SQLCipher', () => {
  jest.mocked(isSQLCipher).mockReturnValue(false);

  expect(createNativeDatabaseFiles).toThrow('built without SQLCipher');
});

it('passes the key in raw form', async () => {
  await openDatabase();

  expect(open).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: `x'${KEY_HEX}'` }));
});

it('stores the database in a directory that is excluded from backups', async () => {
  await openDatabase();

  const location = '/documents/databases';
  expect(mkdir).toHaveBeenCalledWith(location, { NSURLIsExcludedFromBackupKey: true });
  expect(open).toHaveBeenCalledWith(expect.objectContaining({ location }));
});

it('refuses a connection that is not encrypted', async () => {
  connection.executeRaw.mockResolvedValue({ rawRows: [['0']] });

  await expect(openDatabase()).rejects.toThrow('cipher_status is 0');
});

it('closes the connection and keeps the SQLite error when the key is wrong', async () => {
  connection.executeRaw.mockRejectedValue(new Error('file is not a database'));

  await expect(openDatabase()).rejects.toThrow('file is not a database');
  expect(connection.closeAsync).toHaveBeenCalled();
});

it('deletes the files that exist, the main file last', async () => {
  jest.mocked(exists).mockImplementation(async (path) => !path.endsWith('-shm'));

  await createNativeDatabaseFiles().delete('agent.db');

  expect(jest.mocked(unlink).mock.calls.flat()).toEqual([
    '/documents/databases/agent.db-wal',
    '/documents/databases/agent.db',
  ]);
});
