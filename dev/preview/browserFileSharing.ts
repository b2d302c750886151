import { DownloadError, type FileSharing } from '@/platform/fileSharing';

/** Saves the file as a browser download, in place of the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareDownload({ url, headers, fileName, signal }) {
    const response = await fetch(url, { headers, signal }).catch((error: unknown) => {
      throw new DownloadError(null, String(error));
    });
    if (!response.ok) throw new DownloadError(response.status, `GET ${url} failed`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteDownloads: () => undefined,
};
