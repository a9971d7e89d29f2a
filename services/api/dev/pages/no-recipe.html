<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>How to keep a kitchen knife sharp | Sample Kitchen</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Article",
        "headline": "How to keep a kitchen knife sharp"
      }
    </script>
  </head>
  <body>
    <article>
      <h1>How to keep a kitchen knife sharp</h1>
      <p>A blunt blade slips, so a sharp knife is the safer one. Three habits keep an edge.</p>
      <ul>
        <li>Cut on wood or plastic, never on glass.</li>
        <li>Wash and dry the knife by hand.</li>
        <li>Hone it weekly, and sharpen it twice a year.</li>
      </ul>
    </article>
  </body>
</html>
