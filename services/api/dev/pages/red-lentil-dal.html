<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Red lentil dal | Sample Kitchen</title>
  </head>
  <body>
    <article itemscope itemtype="https://schema.org/Recipe">
      <h1 itemprop="name">Red lentil dal</h1>
      <link itemprop="suitableForDiet" href="https://schema.org/VeganDiet" />
      <p>
        Serves <span itemprop="recipeYield">4</span>, ready in
        <time itemprop="totalTime" datetime="PT30M">30 minutes</time>.
      </p>
      <ul>
        <li itemprop="recipeIngredient">250 g red lentils, rinsed</li>
        <li itemprop="recipeIngredient">1 l water</li>
        <li itemprop="recipeIngredient">&frac12; tsp ground turmeric</li>
        <li itemprop="recipeIngredient">3 tbsp vegetable oil</li>
        <li itemprop="recipeIngredient">2 tsp cumin seeds</li>
        <li itemprop="recipeIngredient">4 cloves garlic, sliced</li>
        <li itemprop="recipeIngredient">2 tomatoes, chopped</li>
        <li itemprop="recipeIngredient">1 tsp salt</li>
      </ul>
      <ol itemprop="recipeInstructions">
        <li>Simmer the lentils, water and turmeric for 20 minutes, until they collapse.</li>
        <li>Fry the cumin and garlic in the oil until golden, then add the tomatoes for 4 minutes.</li>
        <li>Stir the spiced oil &amp; the salt into the lentils.</li>
      </ol>
    </article>
  </body>
</html>
