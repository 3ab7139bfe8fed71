import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../services/DocumentPicker';
import { files } from './files';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // No type filter: providers report a ZIP under several MIME types, and the importer reads content.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const { name, size } = new File(asset.uri);
    const uri = files.getUri('temporary', name);
    await files.moveFile(asset.uri, uri);
    return { uri, byteCount: size };
  },
};
