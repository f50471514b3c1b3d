import type { PaymentPageProps } from '@vanity/app/device';
import { WebView } from 'react-native-webview';

// iOS also checks iframes against this list, and the default list blocks `srcdoc` iframes.
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'about:srcdoc'];

export function PaymentPage({ url, returnUrl, onReturn }: PaymentPageProps) {
  function shouldLoad(request: { url: string }): boolean {
    const isReturn = request.url.startsWith(returnUrl);
    if (isReturn) onReturn();
    return !isReturn;
  }
  // Android does not ask before loading the result of a form post, so state changes are checked too.
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALLOWED_ORIGINS}
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={shouldLoad}
      onNavigationStateChange={shouldLoad}
    />
  );
}
