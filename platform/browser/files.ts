import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '../../lib/files/fileService';
import { mapSlices } from '../../lib/util/slices';

export const browserFiles: FileService = {
    shareFile: async ({ name, mimeType, textParts }) => {
        const blobs = await mapSlices(textParts, 1, (parts) => new Blob(parts));
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
    },
    pickFile: async () => {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
};
