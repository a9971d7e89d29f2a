<!doctype html>
<html lang="de">
  <head>
    <title>Grünkohl mit Klößen</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Grünkohl mit Klößen",
        "recipeYield": "4 Portionen",
        "totalTime": "PT1H15M",
        "recipeIngredient": [
          "1 kg Grünkohl",
          "2 Zwiebeln, gewürfelt",
          "2 EL Rapsöl",
          "0,5 l Gemüsebrühe",
          "1 EL mittelscharfer Senf",
          "8 Kartoffelklöße"
        ],
        "recipeInstructions": "Den Grünkohl waschen und grob hacken.\nDie Zwiebeln im Öl dünsten, Kohl und Brühe zugeben und 60 Minuten schmoren.\nDie Klöße 20 Minuten in Salzwasser ziehen lassen.\nDen Kohl mit Senf abschmecken und mit den Klößen servieren."
      }
    </script>
  </head>
  <body>
    <h1>Grünkohl mit Klößen</h1>
  </body>
</html>
