title: Tonkotsu Ramen
aliases: [Tonkotsu, Hakata Ramen, Pork Ramen, Chashu Ramen]
impliedWords: [pork belly, chashu, creamy, noodles, soup, broth, egg, bowl]
dishCategory: ramen
servings: 2

easy:
  totalMinutes: 25
  activeMinutes: 22
  steps:
    - minutes: 15
      text: >-
        Bring a large pot of water to a boil. Lower in {2 egg} and boil 7 minutes, until the whites are set and
        the yolks jammy. Lift into cold water, keeping the pot hot, then peel and halve.
    - minutes: 11
      text: >-
        Meanwhile, slice {6 oz pork-belly|skinless pork belly} ¼ inch thick. Cook it in a wide saucepan over
        medium heat for 3–4 minutes per side, until golden and at least 145°F. Spoon off the fat, add
        {1 tbsp soy-sauce} and {2 tsp brown-sugar} and turn until glazed. Move to a plate.
    - minutes: 6
      text: >-
        Pour {4 cup tonkotsu-broth} into the same pan and grate in {1 clove garlic}. Simmer over medium heat for 3
        minutes, scraping up the glaze, until very hot.
    - minutes: 4
      text: >-
        Boil {6 oz ramen-noodles} in the large pot for 2–3 minutes, until still a little firm. Drain and put them
        in deep bowls.
    - minutes: 2
      text: Ladle in the broth and top with the pork, the egg halves and {2 scallion}, thinly sliced.

scratch:
  totalMinutes: 540
  activeMinutes: 60
  steps:
    - section: Make the pork broth
      minutes: 30
      text: >-
        Cover {1 1/2 lb pork-neck-bones} and {1 lb pork-feet|split pork feet} with water in a large pot. Boil 10
        minutes, until thick foam rises. Drain, then scrub the pot and rinse every dark bit off the bones, so that
        the broth turns out white.
    - minutes: 480
      text: >-
        Return the bones and feet to the pot with {1/2 onion}, {5 clove garlic}, {1 oz ginger|sliced ginger} and
        water to cover by 2 inches. Cover and boil steadily over medium heat for 8 hours, until milky, with the
        meat falling apart (over 200°F). Don't leave it unattended; every 30 minutes, stir and top up the water.
    - section: Braise the pork and marinate the eggs
      minutes: 105
      text: >-
        While the broth boils, brown {10 oz pork-belly}, in one piece, in a snug saucepan over medium heat for 8
        minutes. Pour off the fat and add {1/4 cup soy-sauce}, {3 tbsp mirin}, {3 tbsp sake}, {1 tbsp sugar} and
        {1 cup water}. Cover and simmer over low heat for 90 minutes, turning now and then, until tender (about
        195°F). Add water if the pan gets dry.
    - minutes: 200
      text: >-
        Lower {2 egg} into boiling water and boil 7 minutes, until the whites are set and the yolks jammy. Chill
        in cold water and peel. Once the pork has stopped steaming, refrigerate it with the eggs in its liquid for
        at least 3 hours.
    - section: Finish the bowls
      minutes: 18
      text: >-
        Strain the broth into a saucepan, pressing on the solids. Boil it hard for 10–15 minutes, whisking now and
        then, until you have about {3 1/2 cup ~of creamy broth}. Season with {1/4 cup ~of the braising liquid} and
        {3/4 tsp salt} and keep it hot.
    - minutes: 6
      text: >-
        Put a large pot of water on to boil. Slice the cold pork ¼ inch thick and sear it in a dry skillet over
        medium-high heat for 1 minute per side, until hot and browned. Halve the eggs and thinly slice
        {2 scallion}.
    - minutes: 6
      text: >-
        Boil {6 oz ramen-noodles} for 2–3 minutes, until still a little firm. Drain, put them in deep bowls and
        ladle in the broth. Top with the pork, eggs, scallions and {1 sheet nori}, cut into squares.
