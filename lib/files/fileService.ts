export interface TextFile {
    name: string;
    mimeType: string;
    /** The text in order. Each part is written synchronously, and input and rendering run between two parts. */
    textParts: readonly string[];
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
