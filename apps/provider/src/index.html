<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0b0b0a" />
    <meta name="robots" content="noindex" />
    <title>Taxi</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="assets/style.css" />
    <script type="module" src="assets/page.js"></script>
  </head>
  <body>
    <noscript>
      <p>Turn on JavaScript to see this job.</p>
      <p lang="es">Activa JavaScript para ver este servicio.</p>
      <p lang="fr">Activez JavaScript pour suivre votre taxi.</p>
      <p lang="de">Aktivieren Sie JavaScript, um Ihr Taxi zu verfolgen.</p>
      <p lang="pt">Ative o JavaScript para acompanhar o seu táxi.</p>
    </noscript>
  </body>
</html>
