<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f7f4ee;
        color: #12304f;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0c141d;
          color: #e2be62;
        }
      }
      * {
        scrollbar-width: thin;
      }
      #root {
        display: flex;
      }
      /* A spinner until the script has loaded. */
      #root:empty::after {
        content: '';
        width: 28px;
        height: 28px;
        margin: auto;
        border: 3px solid;
        border-top-color: transparent;
        border-radius: 50%;
        animation: spin 1s linear infinite;
      }
      @keyframes spin {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <noscript
      >This app needs JavaScript.
      <span lang="ar" dir="rtl">يحتاج التطبيق إلى تفعيل جافاسكريبت.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
