title: Italian Sub
aliases:
  [
    Italian Hoagie,
    Italian Hero,
    Italian Grinder,
    Italian Sandwich,
    Italian Cold Cut,
    Italian B.M.T.,
    Italian BMT,
  ]
impliedWords: [sub, sandwich, ham, salami, pepperoni, provolone, cold cut, deli]
dishCategory: sub
servings: 2

fragments:
  layer: >-
    Line the bread with {4 slice provolone}, which keeps it from getting soggy. Add {4 oz deli-ham}, {3 oz salami} and {1 oz pepperoni} in loose folds, divided evenly.

easy:
  totalMinutes: 10
  activeMinutes: 10
  steps:
    - minutes: 4
      text: >-
        Thinly slice {1 roma-tomato} and {1 oz pepperoncini}, without stems. Toss the pepperoncini with {1 1/2 cup bagged-shredded-lettuce} and {2 tbsp italian-dressing}.
    - minutes: 4
      text: >-
        Split {2 hoagie-roll}, leaving a hinge, and drizzle {1 tbsp italian-dressing} over the cut sides. <layer>
    - minutes: 2
      text: Top with the tomato and the dressed lettuce. Close, press firmly and cut in half.

scratch:
  totalMinutes: 28
  activeMinutes: 18
  steps:
    - section: Make the sub dressing
      minutes: 4
      text: >-
        Grate {1 clove garlic} into a large bowl. Whisk in {1 1/2 tbsp red-wine-vinegar}, {1 tsp dried-oregano}, {1/4 tsp sugar}, {1/8 tsp red-pepper-flakes} and {1/8 tsp black-pepper}, then {3 tbsp olive-oil}.
    - minutes: 12
      text: >-
        Slice {1/4 red-onion} paper-thin and leave it in the dressing for 10 minutes, until limp and mild.
    - section: Build the subs
      minutes: 5
      text: >-
        Meanwhile, finely shred {3 oz iceberg-lettuce} and slice {1 oz pepperoncini}, without stems. Thinly slice {1 roma-tomato} and sprinkle it with {1/8 tsp salt}.
    - minutes: 4
      text: >-
        Split {2 hoagie-roll}, leaving a hinge, and pull out a little of the soft center. Spoon a little dressing over the cut sides. <layer>
    - minutes: 8
      text: >-
        Toss the lettuce and pepperoncini with the onion and dressing. Pile them on the meat with the tomato. Close, wrap tightly in parchment and leave 5 minutes, so that the sub holds together. Cut in half through the paper.
