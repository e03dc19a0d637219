import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PickersAdapter } from '../adapters/pickers';

export const phonePickers: PickersAdapter = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // Both settings turn HEIC, which the server cannot decode, into JPEG: the first on iOS, the second on Android.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: 0.9,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },

  async pickDocument() {
    // No type filter: phones know no media type for IFC, and the server goes by content.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets ? { uri: assets[0].uri, name: assets[0].name, sizeBytes: assets[0].size } : null;
  },
};
