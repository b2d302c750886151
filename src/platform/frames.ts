/** Resolves to the picture at `uri` as a base64 JPEG of `width` pixels, and deletes its file. */
export type FrameEncoder = (uri: string, width: number) => Promise<string>;
