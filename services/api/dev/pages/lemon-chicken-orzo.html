<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>One-pan lemon chicken orzo | Sample Kitchen</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@graph": [
          {
            "@type": "WebSite",
            "name": "Sample Kitchen"
          },
          {
            "@type": "Recipe",
            "name": "One-pan lemon chicken orzo",
            "recipeYield": [
              "4",
              "4 servings"
            ],
            "prepTime": "PT8M",
            "cookTime": "PT37M",
            "totalTime": "PT45M",
            "recipeIngredient": [
              "6 bone-in chicken thighs",
              "1 tbsp olive oil",
              "2 tsp dried oregano",
              "1 tsp salt",
              "25 g butter",
              "1 onion, finely chopped",
              "3 cloves garlic, sliced",
              "300 g orzo",
              "750 ml chicken stock",
              "1 lemon, zested and juiced",
              "100 g baby spinach",
              "75 g feta, crumbled"
            ],
            "recipeInstructions": [
              {
                "@type": "HowToStep",
                "text": "Heat the oven to 200°C. Rub the chicken with the oil, oregano and salt."
              },
              {
                "@type": "HowToStep",
                "text": "Lay the thighs skin side down in a wide ovenproof pan and fry over medium heat for 8 minutes, until golden. Move them to a plate."
              },
              {
                "@type": "HowToStep",
                "text": "Melt the butter in the same pan and soften the onion for 5 minutes. Add the garlic and orzo and stir for 1 minute."
              },
              {
                "@type": "HowToStep",
                "text": "Pour in the stock and lemon zest, scraping the bottom of the pan. Set the chicken on top, skin side up."
              },
              {
                "@type": "HowToStep",
                "text": "Bake uncovered for 20 minutes, until the orzo is tender and the chicken is cooked through."
              },
              {
                "@type": "HowToStep",
                "text": "Stir in the spinach and lemon juice, scatter with the feta and rest for 3 minutes before serving."
              }
            ]
          }
        ]
      }
    </script>
  </head>
  <body>
    <article>
      <h1>One-pan lemon chicken orzo</h1>
      <p>Crisp thighs on top, lemony orzo underneath, and one pan to wash.</p>
      <h2>Ingredients</h2>
      <h3>For the chicken</h3>
      <ul>
        <li>6 bone-in chicken thighs</li>
        <li>1 tbsp olive oil</li>
        <li>2 tsp dried oregano</li>
        <li>1 tsp salt</li>
      </ul>
      <h3>For the orzo</h3>
      <ul>
        <li>25 g butter</li>
        <li>1 onion, finely chopped</li>
        <li>3 cloves garlic, sliced</li>
        <li>300 g orzo</li>
        <li>750 ml chicken stock</li>
        <li>1 lemon, zested and juiced</li>
        <li>100 g baby spinach</li>
        <li>75 g feta, crumbled</li>
      </ul>
      <h2>Method</h2>
      <ol>
        <li>Heat the oven to 200°C. Rub the chicken with the oil, oregano and salt.</li>
        <li>Lay the thighs skin side down in a wide ovenproof pan and fry over medium heat for 8 minutes, until golden. Move them to a plate.</li>
        <li>Melt the butter in the same pan and soften the onion for 5 minutes. Add the garlic and orzo and stir for 1 minute.</li>
        <li>Pour in the stock and lemon zest, scraping the bottom of the pan. Set the chicken on top, skin side up.</li>
        <li>Bake uncovered for 20 minutes, until the orzo is tender and the chicken is cooked through.</li>
        <li>Stir in the spinach and lemon juice, scatter with the feta and rest for 3 minutes before serving.</li>
      </ol>
    </article>
  </body>
</html>
