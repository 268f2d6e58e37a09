export function pickedFile({ uri, file }: { uri: string; file?: Blob }): Blob {
  URL.revokeObjectURL(uri);
  return file ?? new Blob();
}
