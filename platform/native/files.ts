import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../../lib/files/fileService';
import { mapSlices } from '../../lib/util/slices';

export const nativeFiles: FileService = {
    shareFile: async ({ name, mimeType, textParts }) => {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        await mapSlices(textParts, 1, ([part]) => file.write(part, { append: true }));
        await shareAsync(file.uri, { mimeType });
    },
    pickFile: async () => {
        const asset = (await getDocumentAsync()).assets?.[0];
        if (!asset) {
            return null;
        }
        const file = new File(asset.uri);
        return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
    },
};
