import { File } from 'expo-file-system';

/** The file behind what a picker returns. */
export const pickedFile = ({
  uri,
}: {
  uri: string;
  file?: Blob;
}): Pick<Blob, 'size' | 'type' | 'arrayBuffer'> => new File(uri);
