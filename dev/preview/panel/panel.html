<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Email Archive preview</title>
    <link rel="stylesheet" href="/preview/panel.css" />
    <script type="module" src="/preview/panel.js"></script>
  </head>
  <body>
    <iframe id="phone" title="Email Archive" src="/"></iframe>

    <aside aria-label="Development panel">
      <h1>Email Archive preview</h1>
      <p>This panel is not part of the app.</p>

      <fieldset id="controls" disabled>
        <section>
          <h2>Sample account</h2>
          <dl>
            <dt>Host</dt>
            <dd id="host"></dd>
            <dt>Port</dt>
            <dd id="port"></dd>
            <dt>Username</dt>
            <dd id="username"></dd>
            <dt>Password</dt>
            <dd id="password"></dd>
          </dl>
          <p>In the app, choose Add account, then Other.</p>
          <button id="fill-account" class="primary">Fill in sample account</button>
          <button id="download-mbox">Download sample mbox</button>
        </section>

        <section>
          <h2>Replace the archive with</h2>
          <button data-seed="typical">A few hundred messages</button>
          <button data-seed="full">10,000 messages</button>
          <button data-seed="edgeCases">Awkward mail</button>
        </section>

        <section>
          <h2>Phone</h2>
          <label><input id="isOffline" type="checkbox" />Offline</label>
          <label><input id="isStorageLow" type="checkbox" />Low storage</label>
          <button id="restart">Restart app</button>
          <button id="reset">Reset to a fresh install</button>
        </section>
      </fieldset>

      <p id="status" role="status"></p>
    </aside>
  </body>
</html>
