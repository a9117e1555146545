import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '../../lib/files/fileService';
import { writeTextInSlices } from '../../lib/files/textSlices';

export const browserFiles: FileService = {
    shareFile: async ({ name, mimeType, text }) => {
        const parts: Blob[] = [];
        await writeTextInSlices(text, (slice) => parts.push(new Blob([slice])));
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
    },
    pickFile: async () => {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
};
