export interface SharedDownload {
  url: string;
  headers: Record<string, string>;
  /** Must hold no path separator. */
  fileName: string;
  mimeType: string;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal: AbortSignal;
}

export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  /** The HTTP status, or null when no complete response arrived. */
  readonly status: number | null;

  constructor(status: number | null, message: string) {
    super(message);
    this.status = status;
  }
}

export interface FileSharing {
  /**
   * Downloads a file without holding it in memory, and opens the system's share sheet for it.
   * Rejects with `DownloadError` if the download fails or is aborted.
   */
  shareDownload(download: SharedDownload): Promise<void>;
  /** Deletes whatever earlier calls have left on the device. */
  deleteDownloads(): void;
}
