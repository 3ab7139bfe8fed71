import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../../src/services/DocumentPicker';
import { files, writeBlob } from './files';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    const result = await getDocumentAsync({ base64: false });
    const file = result.assets?.[0]?.file;
    if (!file) return null;
    const uri = files.getUri('temporary', crypto.randomUUID());
    await writeBlob(uri, file);
    return { uri, byteCount: file.size };
  },
};
