title: French Dip
aliases: [Roast Beef Dip, Beef Dip Sandwich, Roast Beef Sandwich au Jus]
impliedWords: [sandwich, sub, roast beef, au jus, provolone, cheese, hot, toasted]
dishCategory: sub
servings: 4

fragments:
  melt: >-
    Cover with {8 slice provolone}, divided evenly. Broil 1–2 minutes, watching closely, until bubbling. Close, cut on a slant and serve with cups of the hot jus for dipping.

easy:
  totalMinutes: 18
  activeMinutes: 15
  steps:
    - minutes: 10
      text: >-
        For the jus, whisk {2 cup beef-broth}, {1 cup water}, {2 tbsp onion-soup-mix} and {2 tsp worcestershire-sauce} in a saucepan. Bring to a boil, cover and simmer over low heat for 5 minutes, until the dried flakes are soft.
    - minutes: 5
      text: >-
        Meanwhile, heat the broiler. Split {4 hoagie-roll}, leaving a hinge, and spread with {3 tbsp garlic-butter|garlic butter}. Broil open on a sheet pan, 6 inches from the heat and in batches if needed, for 1–2 minutes, until golden.
    - minutes: 3
      text: >-
        Take the jus off the heat, since boiling toughens the meat. Separate {1 1/4 lb deli-roast-beef} into slices and swish them in it for 1 minute, until warm. Let them drip and pile them on the bread.
    - minutes: 4
      text: <melt>

scratch:
  totalMinutes: 220
  activeMinutes: 40
  steps:
    - section: Braise the beef
      minutes: 14
      text: >-
        Heat the oven to 300°F. Slice {1 onion}. Cut {2 lb chuck-roast} into slabs 2 inches thick, pat dry and sprinkle with {1 tsp salt} and {1/2 tsp black-pepper}. Sear the beef in {1 tbsp vegetable-oil} in a snug, ovenproof pot over medium-high heat, in batches if needed, for 4 minutes per side, until dark brown. Move it to a plate.
    - minutes: 10
      text: >-
        Cook the onion in the pot over medium heat for 6–7 minutes, until golden. Add {4 clove garlic}, smashed, {3 cup beef-broth}, {1 tbsp worcestershire-sauce}, {2 tsp soy-sauce}, {1/2 tsp dried-thyme} and {1 bay-leaf}. Scrape up the browned bits and bring to a simmer.
    - minutes: 165
      text: >-
        Return the beef, cover tightly and bake at 300°F for 150–165 minutes, until a fork slides in easily (about 195°F). Check every hour, and add water to keep the liquid halfway up the meat.
    - section: Make the jus
      minutes: 20
      text: >-
        Rest the beef on a clean board for 15 minutes. Meanwhile, strain the liquid into a saucepan, keeping the onion and discarding the bay. Spoon off the fat, thin the jus with water if it tastes too salty and keep it hot. Slice the beef thinly across the grain and moisten it with a little jus.
    - section: Toast the sandwiches
      minutes: 6
      text: >-
        Heat the broiler. Split {4 hoagie-roll}, leaving a hinge, and spread with {2 tbsp butter|soft butter}. Broil open on a sheet pan, 6 inches from the heat and in batches if needed, for 1–2 minutes, until golden. Fill with the beef and onion.
    - minutes: 4
      text: <melt>
