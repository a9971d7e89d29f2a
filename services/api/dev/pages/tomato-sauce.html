<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Slow tomato sauce</title>
  </head>
  <body>
    <article>
      <h1>Slow tomato sauce</h1>
      <p>Yield: 0.5 litre</p>
      <h2>Ingredients</h2>
      <ul>
        <li>2 (400 g) cans plum tomatoes</li>
        <li>4 tbsp olive oil</li>
        <li>2 cloves garlic, crushed</li>
        <li>1 sprig basil</li>
        <li>1/2 tsp salt</li>
      </ul>
      <h2>Instructions</h2>
      <ol>
        <li>Warm the garlic in the oil over low heat for 3 minutes.</li>
        <li>Crush in the tomatoes, add the basil and salt, and simmer for 45 minutes.</li>
        <li>Remove the basil and beat the sauce smooth with a wooden spoon.</li>
      </ol>
    </article>
  </body>
</html>
