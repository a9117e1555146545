export interface TextFile {
    name: string;
    mimeType: string;
    text: string;
}

/** The size is known before the text is read, so that an oversized file is refused quickly. */
export interface PickedFile {
    name: string;
    sizeBytes: number;
    readText(): Promise<string>;
}

export interface FileService {
    /** Opens the system share sheet; a browser downloads the file. */
    shareFile(file: TextFile): Promise<void>;
    /** Resolves to null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
}
