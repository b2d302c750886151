import type { FileSharing, SharedDownload } from '@/platform/fileSharing';

export class FakeFileSharing implements FileSharing {
  readonly downloads: SharedDownload[] = [];
  /** The outcome of each download. */
  createResult = (): Promise<void> => Promise.resolve();

  shareDownload(download: SharedDownload): Promise<void> {
    this.downloads.push(download);
    return this.createResult();
  }

  deleteDownloads(): void {
    this.downloads.length = 0;
  }
}
