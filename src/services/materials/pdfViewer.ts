import { viewDocument } from '@react-native-documents/viewer';

import type { PdfViewer } from './materialServices';

/** Returns Quick Look on iOS, and the default PDF app on Android. */
export function createPdfViewer(): PdfViewer {
  return {
    async open({ uri, name }) {
      await viewDocument({ uri, mimeType: 'application/pdf', headerTitle: name });
    },
  };
}
