import pytest

from .pages import build_node, build_script, extract_html, extract_node


def test_omitted_fields_are_empty():
    recipe = extract_node()
    assert (recipe.servings, recipe.total_minutes, recipe.language) == (None, None, None)
    assert (recipe.image_url, recipe.dietary_tags) == (None, [])


@pytest.mark.parametrize(
    ("recipe_yield", "expected"),
    [
        (4, 4),
        (4.0, 4),
        ("Serves 6", 6),
        ("Serves four.", 4),
        ("４人分", 4),
        ("٤ أشخاص", 4),
        ("Makes 12 muffins", 12),
        ("about 2 dozen", 24),
        (["24", "2 dozen"], 24),
        (["8", "8 slices"], 8),
        ("1 loaf (10 slices)", 10),
        ("1.5 litres (serves 6)", 6),
        ("9-inch tart, 8 portions", 8),
        ("4 large bowls", 4),
        ({"@type": "QuantitativeValue", "value": 6}, 6),
    ],
)
def test_reads_servings(recipe_yield, expected):
    assert extract_node(recipeYield=recipe_yield).servings == expected


@pytest.mark.parametrize(
    "recipe_yield",
    ["4-6", "4 – 6 servings", "Serves 4 to 6", "4 à 6 personnes", "4/6", {"minValue": 4}],
)
def test_yield_range_gives_lower_bound(recipe_yield):
    assert extract_node(recipeYield=recipe_yield).servings == 4


@pytest.mark.parametrize(
    "recipe_yield",
    [
        *("0.5 litre", "0,5 l", ".5 litre", "½ litre", "1/2 cup", "1½ cups", "1 1/2 cups", 0.5),
        *("2 litres", "750g", "1-2 kg", ["2", "2 quarts"], "20 x 30 cm", "9x13 tin"),
        {"value": 500, "unitText": "ml"},
        *("0", 0, -2, "", "a crowd", "100000", True, []),
    ],
)
def test_unusable_yield_gives_no_servings(recipe_yield):
    assert extract_node(recipeYield=recipe_yield).servings is None


@pytest.mark.parametrize(
    ("duration", "expected"),
    [
        ("PT45M", 45),
        ("PT1H30M", 90),
        ("P0Y0M0DT1H5M0.000S", 65),
        ("P1DT2H", 1560),
        ("PT1800S", 30),
        ("PT1.5H", 90),
        ("PT20-25M", 20),
        ("1 hour 15 mins", 75),
        ("1½ hours", 90),
        ("1 Std. 10 Min.", 70),
        ("1h30", 90),
        ("01:20", 80),
        (35, 35),
        ({"@type": "Duration", "@value": "PT10M"}, 10),
        ("PT0M", None),
        ("PT-5H10M", None),
        ("PTnullM", None),
        ("overnight", None),
    ],
)
def test_reads_total_time(duration, expected):
    assert extract_node(totalTime=duration).total_minutes == expected


def test_sums_preparation_and_cooking_time():
    assert extract_node(prepTime="PT10M", cookTime="PT25M").total_minutes == 35


def test_cooking_time_alone_is_not_total_time():
    assert extract_node(cookTime="PT25M").total_minutes is None


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        (build_script(build_node(inLanguage="de-AT")), "de-AT"),
        ('<html class="a" lang="pt_BR">' + build_script(build_node()), "pt-BR"),
        ("<html lang=FR>" + build_script(build_node(inLanguage="French")), "fr"),
        ('<meta property="og:locale" content="nl_NL">' + build_script(build_node()), "nl-NL"),
        ('<html lang="{{ locale }}">' + build_script(build_node()), None),
    ],
)
def test_reads_language(html, expected):
    assert extract_html(html).language == expected


@pytest.mark.parametrize(
    "image",
    [
        "https://kitchen.example/soup.jpg",
        "//kitchen.example/soup.jpg",
        "../soup.jpg",
        ["data:image/gif;base64,R0lG", "/soup.jpg"],
        [{"@type": "ImageObject", "url": "/soup.jpg"}],
        {"contentUrl": "/soup.jpg"},
    ],
)
def test_resolves_image_url(image):
    assert extract_node(image=image).image_url == "https://kitchen.example/soup.jpg"


def test_resolves_image_reference():
    graph = [build_node(image={"@id": "#photo"}), {"@id": "#photo", "url": "/soup.jpg"}]
    assert extract_html(build_script(graph)).image_url == "https://kitchen.example/soup.jpg"


def test_falls_back_to_open_graph_image():
    recipe = extract_node('<meta property="og:image" content="/soup.jpg">')
    assert recipe.image_url == "https://kitchen.example/soup.jpg"


@pytest.mark.parametrize("image", ["javascript:void(0)", "file:///soup.jpg", "http://[", ""])
def test_rejects_image_without_web_url(image):
    assert extract_node(image=image).image_url is None


@pytest.mark.parametrize(
    ("properties", "expected"),
    [
        ({"suitableForDiet": "https://schema.org/VeganDiet"}, ["vegan"]),
        ({"suitableForDiet": ["GlutenFreeDiet", "HalalDiet"]}, ["gluten-free", "halal"]),
        ({"suitableForDiet": {"@id": "http://schema.org/VegetarianDiet"}}, ["vegetarian"]),
        ({"keywords": "soup, Dairy free, nut-free"}, ["dairy-free", "nut-free"]),
        ({"recipeCategory": ["Vegan"], "keywords": "vegan"}, ["vegan"]),
        ({"suitableForDiet": "LowLactoseDiet"}, []),
        ({"keywords": "vegan option, not gluten-free, non-vegetarian"}, []),
        ({"name": "Vegan leek soup"}, []),
    ],
)
def test_reads_only_declared_dietary_tags(properties, expected):
    assert extract_node(**properties).dietary_tags == expected
