<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="dark" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                background: #1e1e1e;
                /* A swipe must not reload the page or leave it. */
                overscroll-behavior: none;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <noscript>The almanac needs JavaScript to work out the moon.</noscript>
        <div id="root"></div>
    </body>
</html>
