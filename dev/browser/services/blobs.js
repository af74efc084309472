export async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

export async function readBlobBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}
