import type { SearchQuery } from '@vanity/core/rules/search';
import { useEffect } from 'react';
import { callApi } from '../../api/client.ts';
import { useAction } from '../../api/use-action.ts';
import { prefetchWishlist } from '../../api/wishlist.ts';
import { useTranslator } from '../../state/preferences.ts';
import { showToast } from '../../state/toast.ts';
import { WriteButton, type ButtonProps } from '../../ui/button.tsx';
import { useRequireSignIn } from '../../ui/require-sign-in.tsx';

export function SaveSearchButton({
  query,
  ...props
}: { query: SearchQuery } & Pick<ButtonProps, 'kind' | 'label'>) {
  const { translate, describeRefusal } = useTranslator();
  const requireSignIn = useRequireSignIn();
  const action = useAction(
    (attempt, savedQuery: SearchQuery) =>
      callApi('POST /v1/wishlist', { ...attempt, body: { savedQuery } }),
    () => {
      showToast(translate('search.searchSaved'));
      void prefetchWishlist();
    },
  );
  const failureText = action.refusal && describeRefusal(action.refusal);
  useEffect(() => {
    if (failureText) showToast(failureText);
  }, [failureText]);
  return (
    <WriteButton
      {...props}
      icon="saveSearch"
      action={action}
      onPress={() => requireSignIn(() => action.run(query))}
    />
  );
}
