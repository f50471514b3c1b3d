import { TRANSLATORS } from '@vanity/server/translators';
import escapeHtml from 'escape-html';
import type { DevCardSession } from './gateway.ts';

const TEXTS = {
  en: {
    title: 'Card payment',
    notice: 'This is a test page. No money moves.',
    card: 'Test card',
    pay: 'Pay',
    decline: 'Decline the card',
    back: 'Back to the app',
    closed: 'This payment page has closed.',
  },
  ar: {
    title: 'الدفع بالبطاقة',
    notice: 'هذه صفحة تجريبية، ولن يُخصم أي مبلغ.',
    card: 'بطاقة تجريبية',
    pay: 'ادفع',
    decline: 'ارفض البطاقة',
    back: 'العودة إلى التطبيق',
    closed: 'أُغلقت صفحة الدفع هذه.',
  },
};

const STYLES = `
  body { margin: 0; background: #f7f4ee; color: #12202f; font: 16px/1.5 system-ui, sans-serif; }
  main, form { display: grid; gap: 14px; }
  main { max-width: 380px; margin: auto; padding: 32px 20px; }
  h1, p { margin: 0; }
  h1 { font-size: 20px; }
  .amount { font-size: 32px; font-weight: 700; }
  .card { padding: 24px; border-radius: 16px; background: #12304f; color: #fff; }
  .card div { margin-top: 48px; font-size: 20px; letter-spacing: 2px; color: #e2be62; }
  button, a { padding: 14px; border: 1px solid #12304f; border-radius: 12px; font: inherit; font-weight: 600; text-align: center; color: #12304f; background: none; cursor: pointer; }
  button[value='succeeded'] { background: #12304f; color: #fff; }
  a { border: 0; }`;

export function renderCardPage({ request, status }: DevCardSession): string {
  const texts = TEXTS[request.locale];
  const { formatMoney, isRightToLeft } = TRANSLATORS[request.locale];
  const form = `
    <div class="card">${texts.card}<div dir="ltr">4242 4242 4242 4242</div></div>
    <form method="post">
      <button name="outcome" value="succeeded">${texts.pay}</button>
      <button name="outcome" value="declined">${texts.decline}</button>
    </form>`;
  return `<!doctype html>
<html lang="${request.locale}" dir="${isRightToLeft ? 'rtl' : 'ltr'}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${texts.title}</title>
  <style>${STYLES}</style>
  <main>
    <h1>${texts.title}</h1>
    <p>${escapeHtml(request.description)}</p>
    <p class="amount">${formatMoney(request.amount)}</p>
    ${status === 'open' ? form : `<p>${texts.closed}</p>`}
    <a href="${escapeHtml(request.returnUrl)}">${texts.back}</a>
    <p>${texts.notice}</p>
  </main>
</html>`;
}
