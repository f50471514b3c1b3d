import { defineRoute } from '../../define.ts';
import { getCardLimit } from '../../steps/outside-services.ts';

export default defineRoute('GET /v1/config', async (context) => {
  const { publicUrl, tradedTypes, termsUrl, privacyUrl } = context.settings;
  const { smsSender, pushSender } = context.ports;
  return {
    publicUrl,
    tradedTypes,
    termsUrl,
    privacyUrl,
    hasSms: smsSender !== null,
    hasPush: pushSender !== null,
    cardLimit: getCardLimit(context),
  };
});
