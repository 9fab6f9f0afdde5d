title: French Toast
impliedWords: [brioche, cinnamon, vanilla, thick, cut, slices, butter, maple, syrup]
dishCategory: french-toast
servings: 2

easy:
  totalMinutes: 20
  activeMinutes: 20
  steps:
    - minutes: 3
      text: >-
        Microwave {1 cup vanilla-ice-cream} in a wide bowl for 30–45 seconds, until just melted but still cool; it is a ready-made vanilla custard. Whisk in {2 egg}, {1/2 tsp ground-cinnamon} and {1/8 tsp salt}.
    - minutes: 3
      text: Dip {6 slice brioche-bread} in the custard for 5 seconds per side and let the excess drip off.
    - minutes: 13
      text: >-
        Cook in batches in a large nonstick skillet over medium-low heat, using {2 tbsp butter} in all, for 3 minutes per side, until browned and no longer wet in the middle (160°F).
    - minutes: 1
      text: Serve hot with {1/4 cup maple-syrup}.

scratch:
  totalMinutes: 38
  activeMinutes: 26
  steps:
    - section: Dry the bread
      minutes: 16
      text: >-
        Heat the oven to 300°F. Bake {6 slice brioche-bread} on a rack set in a sheet pan for 8–10 minutes, until dry to the touch but not browned, so that it soaks without falling apart. Take it out to cool and lower the oven to 200°F.
    - section: Make the custard
      minutes: 4
      text: >-
        Meanwhile, mix {2 tbsp brown-sugar}, {1 tsp ground-cinnamon}, {1/8 tsp nutmeg} and {1/8 tsp salt} in a wide dish. Whisk in {3 egg} until no streaks are left, then {3/4 cup half-and-half} and {2 tsp vanilla-extract}.
    - minutes: 5
      text: >-
        Soak each slice for 15–20 seconds per side, then put it back on the rack so that the custard reaches the middle.
    - section: Cook and serve
      minutes: 16
      text: >-
        Cook in batches in a large nonstick skillet over medium-low heat, using {2 tbsp butter} in all, for 3–4 minutes per side, until browned, slightly puffed and set in the middle (160°F). Wipe the pan between batches, and keep finished slices on a clean ovenproof plate in the oven.
    - minutes: 1
      text: Dust with {2 tsp powdered-sugar} and serve with {1/4 cup maple-syrup}.
