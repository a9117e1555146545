import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFiles } from '../../platform/native/files';

// expo-file-system is not mocked here: it ships an in-memory file system for jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const FILE_TEXT = '{"note":"Vigenère"}';
const TEXT_FILE = { name: 'backup.json', mimeType: 'application/json', textParts: [FILE_TEXT] };

function readSharedText() {
    return new File(shareAsync.mock.lastCall[0]).text();
}

test('the share sheet receives a local file URL and the MIME type', async () => {
    await nativeFiles.shareFile(TEXT_FILE);
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:\/\/.*\/cache\/backup\.json$/), {
        mimeType: 'application/json',
    });
    expect(await readSharedText()).toBe(FILE_TEXT);
});

test('sharing under the same name replaces the earlier file', async () => {
    await nativeFiles.shareFile(TEXT_FILE);
    await nativeFiles.shareFile({ ...TEXT_FILE, textParts: ['{}'] });
    expect(await readSharedText()).toBe('{}');
});

test('the parts of a file are written in order', async () => {
    await nativeFiles.shareFile({ ...TEXT_FILE, textParts: ['[1,', '2,', '3]'] });
    expect(await readSharedText()).toBe('[1,2,3]');
});

test('a share sheet failure reaches the caller', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Injected failure'));
    await expect(nativeFiles.shareFile(TEXT_FILE)).rejects.toThrow('Injected failure');
});

test('a cancelled picker gives null', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await nativeFiles.pickFile()).toBeNull();
});

test('a picked file has its text and byte size, also when the picker reports no size', async () => {
    const cachedCopy = new File(Paths.cache, 'cached-copy');
    cachedCopy.write(FILE_TEXT);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name: 'mine.json', uri: cachedCopy.uri }] });
    const file = await nativeFiles.pickFile();
    expect(file).toMatchObject({ name: 'mine.json', sizeBytes: Buffer.byteLength(FILE_TEXT) });
    expect(await file.readText()).toBe(FILE_TEXT);
});
