title: Spaghetti Marinara
aliases: [Spaghetti, Pasta Marinara, Pasta al Pomodoro]
impliedWords: [pomodoro, tomato sauce, basil, pasta]
dishCategory: marinara-pasta
servings: 2

easy:
  totalMinutes: 22
  activeMinutes: 8
  steps:
    - minutes: 19
      text: >-
        Bring a large pot of water to a boil with {2 tsp salt}. Boil {8 oz spaghetti} for 9 minutes, until
        tender with a firm center. Scoop out {1/4 cup pasta water} and drain.
    - minutes: 5
      text: >-
        Meanwhile, simmer {1 1/2 cup marinara-sauce} and {1/8 tsp red-pepper-flakes} in a large skillet over
        medium-low heat for 4 minutes, until hot.
    - minutes: 3
      text: >-
        Add the spaghetti, the pasta water and {1 tbsp butter}. Use the pasta pot if the skillet is too small.
        Toss over medium heat for 1 minute, until the sauce clings. Serve with
        {1/4 cup parmesan|grated Parmesan}.

scratch:
  totalMinutes: 38
  activeMinutes: 18
  steps:
    - section: Make the marinara
      minutes: 7
      text: >-
        Crush {2 cup whole-peeled-tomatoes} and their juice by hand in a bowl. Thinly slice {4 clove garlic}
        and cook it with {1/8 tsp red-pepper-flakes} in {3 tbsp olive-oil} in a large skillet over medium-low
        heat for 2–3 minutes, until barely golden.
    - minutes: 25
      text: >-
        Add the tomatoes, {1/4 tsp dried-oregano} and {1/2 tsp salt}. Simmer over medium-low heat for 20–25
        minutes, stirring now and then, until thick and the oil on top turns orange.
    - section: Cook the spaghetti
      minutes: 19
      text: >-
        Meanwhile, bring a large pot of water to a boil with {2 tsp salt}. Boil {8 oz spaghetti} for 8–9
        minutes, until tender with a firm center. Scoop out {1/2 cup pasta water} and drain.
    - minutes: 3
      text: >-
        Toss the spaghetti in the sauce over medium heat for 1–2 minutes, adding pasta water by the spoonful,
        until every strand is coated. Use the pasta pot if the skillet is too small.
    - minutes: 2
      text: >-
        Off the heat, tear in {1/4 cup basil|basil leaves} and toss with {1 tbsp butter}. Serve with
        {1/4 cup parmesan|grated Parmesan}.
