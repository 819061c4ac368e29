<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Jorakhata</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #cbd5e1;
      }
      body {
        display: flex;
        flex-direction: column;
        align-items: center;
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
        width: 100%;
        max-width: 430px;
      }
      #drawer {
        box-sizing: border-box;
        width: 100%;
        min-height: 24px;
        max-height: 45%;
        overflow: auto;
        padding: 0 12px;
        background: #1e293b;
        color: #f1f5f9;
        font:
          13px/24px Inter_400Regular,
          NotoSansBengali_400Regular,
          sans-serif;
      }
      #drawer h2 {
        margin-top: 10px;
        font-weight: 700;
        color: #7dd3fc;
      }
      #drawer p,
      #drawer label {
        display: block;
        overflow-wrap: anywhere;
        white-space: pre-wrap;
      }
      #drawer button,
      #drawer select,
      #drawer a,
      #drawer input[type='text'] {
        margin: 2px 4px 2px 0;
        padding: 0 8px;
        border-radius: 6px;
        background: #475569;
      }
      @media (min-width: 1000px) {
        #drawer {
          position: fixed;
          inset: 0 auto 0 0;
          width: 280px;
          max-height: none;
        }
      }
    </style>
  </head>
  <body>
    <aside id="drawer"></aside>
    <main id="root"></main>
  </body>
</html>
