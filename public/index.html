<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>%WEB_TITLE%</title>
        <style>
            /* The app fills the window, and only its own scroll views scroll. */
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }

            /* The browser's splash screen, until the app replaces it. The colors are those of constants/theme.ts. */
            #splash {
                flex: 1;
                display: grid;
                place-items: center;
                font:
                    600 26px Helvetica,
                    Arial,
                    sans-serif;
                color: #0b6e69;
                background: #f3f5f6;
            }
            @media (prefers-color-scheme: dark) {
                #splash {
                    color: #5ccfc6;
                    background: #101718;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Saltdeck needs JavaScript. Turn it on, then reload this page.</noscript>
        <div id="root"><div id="splash">Saltdeck</div></div>
    </body>
</html>
