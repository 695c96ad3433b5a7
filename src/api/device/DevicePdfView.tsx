import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { getErrorMessage } from '../../utils/errors';
import type { PdfViewProps } from './PdfViewProps';

const MAX_ZOOM = 16;
// react-native-pdf reports errors only as text. This message is the same on both platforms.
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

export function DevicePdfView({ uri, password, style, onLoad, onPageChange, onError }: PdfViewProps): ReactElement {
  // The library applies `style` to two nested views, so margins and borders go on a wrapper.
  return (
    <View style={style}>
      <Pdf
        // On iOS, a mounted view ignores a new password.
        key={password}
        source={{ uri: encodeSourceUri(uri) }}
        password={password}
        maxScale={MAX_ZOOM}
        trustAllCerts={false}
        style={styles.pdf}
        // The default indicator is an unstyled download percentage.
        renderActivityIndicator={() => <View />}
        onLoadComplete={pageCount => onLoad?.(pageCount)}
        onPageChanged={pageNumber => onPageChange?.(pageNumber - 1)}
        onError={error => onError(getErrorMessage(error) === PASSWORD_ERROR_MESSAGE ? 'passwordRequired' : 'damaged')}
      />
    </View>
  );
}

/**
 * The library strips `file://` and decodes the URI. iOS then decodes it again, and crashes on a "%" in the name.
 * Android parses the result as a URI, so it has to keep its scheme, or a ":" in the name would end one.
 */
function encodeSourceUri(uri: string): string {
  return Platform.OS === 'ios' ? uri.replace(/%/g, '%25') : encodeURIComponent(uri);
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
