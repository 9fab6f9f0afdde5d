import { FOOD_DEPARTMENTS, PANTRY_DEPARTMENTS, type Department, type MatchCategory } from './categoryRules';

const SEASONED_MEAT_WORDS =
  'crunchy spicy hot sweet zesty creamy italian greek korean mediterranean mexican asian thai';

interface WordRule {
  /** The rule applies when the ingredient has one word of each list. */
  when: string[];
  categories?: MatchCategory[];
  allow?: string;
  reject?: string;
  /** Words of the ingredient's name that a package can omit. */
  omit?: string;
  /** Words that the package must state. Its department implies "frozen". */
  require?: string;
  /** Replaces the category's departments. */
  departments?: Department[];
}

/** Exceptions to the category rules for particular foods. */
export const WORD_RULES: WordRule[] = [
  { when: [], categories: ['poultry', 'beef', 'lamb', 'seafood'], reject: SEASONED_MEAT_WORDS },
  {
    when: ['chop loin tenderloin shoulder rib sparerib belly'],
    categories: ['pork'],
    reject: SEASONED_MEAT_WORDS,
  },
  { when: ['cheddar provolone cotija jack oaxaca swiss'], categories: ['cheese'], omit: 'cheese' },
  { when: ['serrano poblano anaheim guajillo ancho shiitake'], omit: 'chili pepper mushroom' },
  { when: ['bolillo ciabatta toast saltine tostada'], omit: 'roll bread cracker shell' },
  { when: ['bread'], omit: 'sandwich', allow: 'crisp' },
  { when: ['anise cayenne bay ajwain'], categories: ['spice'], omit: 'pod pepper seasoning seed' },
  { when: ['coconut'], categories: ['dried'], departments: ['baking'] },
  { when: ['taco', 'shell'], omit: 'hard', allow: 'crisp' },
  {
    when: ['squid crust soup chorizo waffle'],
    omit: 'cleaned prebaked condensed mexican belgian',
  },
  { when: ['egg', 'noodle'], omit: 'wide' },
  { when: ['seed stick pod peppercorn'], categories: ['spice'], reject: 'ground' },
  { when: ['shredded grated'], categories: ['cheese'], reject: 'sliced slice single' },
  { when: ['rotisserie'], allow: 'deli roasted pulled', reject: 'breast sliced' },
  { when: ['pancetta'], allow: 'bacon' },
  { when: ['dog frank'], categories: ['deli'], allow: 'bun wiener' },
  { when: ['biscuit pastry crust'], allow: 'dough layer' },
  { when: ['vegetable mirepoix'], categories: ['prepared', 'frozen'], allow: 'blend mix starter' },
  { when: [], categories: ['frozen'], require: 'frozen' },
  { when: ['frozen'], categories: ['prepared'], require: 'frozen' },
  { when: ['plain', 'yogurt'], require: 'plain' },
  { when: ['noodle vermicelli'], categories: ['grain'], departments: ['pasta', 'canned'] },
  { when: ['gnocchi pesto shortening'], omit: 'potato basil vegetable' },
  { when: ['orange szechuan mongolian', 'stir'], omit: 'stir fry' },
  { when: ['spray'], allow: 'oil canola vegetable olive' },
  { when: ['white cannellini', 'bean'], allow: 'kidney' },
  { when: ['mac macaroni', 'cheese'], allow: 'dinner cheddar pasta' },
  {
    when: ['fish shrimp ring mozzarella calamari'],
    categories: ['prepared'],
    allow: 'breaded battered fillet',
  },
  { when: ['puree'], allow: 'canned' },
  { when: ['canned'], categories: ['prepared'], departments: ['canned'] },
  { when: ['onion'], categories: ['produce'], allow: 'white sweet vidalia', reject: 'pearl' },
  { when: ['tomato'], categories: ['produce'], allow: 'roma plum medley', reject: 'green' },
  { when: ['potato'], categories: ['produce'], allow: 'gold yukon red yellow baking' },
  { when: ['cucumber'], allow: 'english mini persian' },
  { when: ['garlic ginger'], categories: ['produce'], reject: 'minced chopped squeeze black jar tube' },
  { when: ['lemon lime'], categories: ['produce'], reject: 'squeeze bottle key' },
  { when: ['lemon lime orange'], categories: ['produce'], reject: 'slice sliced peeled' },
  { when: ['kale'], reject: 'sweet mix blend' },
  { when: ['kidney'], reject: 'white' },
  { when: ['apple'], categories: ['produce'], allow: 'honey' },
  { when: ['pepper chili jalapeno'], categories: ['produce', 'canned', 'condiment'], allow: 'pepper chili' },
  {
    when: ['spinach kale arugula lettuce romaine mixed salad coleslaw slaw'],
    categories: ['produce', 'prepared'],
    allow: 'salad lettuce mix blend',
  },
  { when: ['coleslaw slaw', 'mix broccoli'], departments: ['produce'], omit: 'mix', reject: 'creamy' },
  { when: ['ground', 'beef chuck pork turkey'], allow: 'lean chuck sirloin round roll' },
  { when: ['chuck shoulder loin brisket round tenderloin'], allow: 'roast butt flat' },
  { when: ['chop steak rib'], allow: 'loin' },
  { when: ['bacon'], allow: 'smoked smoke cured hickory' },
  { when: ['sausage chorizo'], allow: 'sausage link ground roll' },
  { when: ['ham turkey'], categories: ['deli'], allow: 'honey' },
  {
    when: ['smoked imitation crabmeat'],
    categories: ['seafood'],
    allow: 'flake leg',
    departments: ['meat', 'frozen', 'deli', 'canned'],
  },
  { when: ['egg'], categories: ['dairy'], allow: 'white', reject: 'peeled' },
  { when: ['butter'], categories: ['dairy'], allow: 'stick cream sea salt quarter' },
  { when: ['yogurt buttermilk'], allow: 'milk' },
  { when: ['crema'], allow: 'cream sour table' },
  { when: ['ghee'], departments: ['dairy', 'baking'] },
  { when: ['ice'], allow: 'frozen bean', departments: ['frozen'] },
  { when: ['cream'], categories: ['cheese'], allow: 'spread' },
  { when: ['mexican italian'], categories: ['cheese'], allow: 'blend' },
  { when: ['provolone'], allow: 'smoke flavor flavored' },
  {
    when: ['spaghetti fettuccine linguine penne ziti rigatoni rotini macaroni orzo lasagna noodle pasta'],
    allow: 'pasta noodle',
  },
  { when: ['macaroni shell hair lasagna'], omit: 'pasta noodle' },
  { when: ['lentil'], omit: 'brown' },
  { when: ['rotini macaroni shell'], categories: ['grain'], allow: 'salad', departments: ['pasta'] },
  { when: ['ramen'], allow: 'noodle soup instant flavor chicken' },
  { when: ['udon yakisoba mein'], categories: ['grain'], allow: 'stir fry', departments: FOOD_DEPARTMENTS },
  {
    when: ['rice'],
    categories: ['grain', 'prepared', 'baking'],
    reject: 'brown yellow black red wild spanish mexican creamy spicy',
  },
  { when: ['rice'], categories: ['grain'], reject: 'ready cup' },
  { when: ['chicken', 'fillet breast cutlet'], reject: 'tender' },
  { when: ['rice', 'long'], categories: ['grain'], allow: 'jasmine' },
  { when: ['oat grit'], allow: 'minute oatmeal cereal', departments: ['breakfast', 'baking'] },
  {
    when: ['bean chickpea lentil'],
    categories: ['grain'],
    allow: 'bean',
    reject: 'unsalted lowsodium',
    departments: ['pasta'],
  },
  { when: ['bean chickpea lentil'], categories: ['canned'], departments: ['canned'] },
  { when: ['tortilla'], categories: ['bakery'], allow: 'taco fajita burrito small large' },
  { when: ['wrapper'], allow: 'frozen', departments: FOOD_DEPARTMENTS },
  { when: ['breadcrumb panko'], allow: 'crispy', departments: ['baking', 'bakery'] },
  {
    when: ['cracker chip pretzel popcorn wafer cookie applesauce'],
    departments: [...FOOD_DEPARTMENTS, 'snacks'],
  },
  {
    when: ['coconut', 'milk cream'],
    reject: 'gallon quart refrigerated carton',
    departments: ['canned', 'baking', 'dairy'],
  },
  {
    when: ['olive pepper artichoke'],
    categories: ['canned'],
    allow: 'bell fire',
    departments: [...PANTRY_DEPARTMENTS, 'deli'],
  },
  { when: ['anchovy tuna sun'], allow: 'olive oil flat salt', omit: 'fillet' },
  {
    when: ['kimchi miso sauerkraut pickle pickled horseradish'],
    allow: 'hamburger',
    departments: FOOD_DEPARTMENTS,
  },
  { when: ['sriracha sambal gochujang harissa'], allow: 'chili pepper paste' },
  {
    when: ['honey mustard ketchup mayonnaise vinegar tamarind horseradish wasabi miso'],
    categories: ['condiment'],
    reject: 'sauce',
  },
  { when: ['honey'], reject: 'hot spicy' },
  { when: ['flour'], reject: 'rising sweet' },
  { when: ['purpose bread bun'], reject: 'glutenfree' },
  { when: ['yeast'], allow: 'bread machine' },
  { when: ['chocolate'], categories: ['baking'], allow: 'morsel bar cocoa', reject: 'white' },
  { when: ['masala seasoning powder'], categories: ['spice'], allow: 'blend' },
  {
    when: ['wine sherry sake'],
    categories: ['beverage'],
    allow: 'wine blend',
    departments: ['alcohol', 'baking', 'condiments'],
  },
  { when: ['beer lager'], categories: ['beverage'], allow: 'beer lager', departments: ['alcohol'] },
  {
    when: ['juice'],
    categories: ['beverage'],
    allow: 'pulp',
    departments: ['beverages', 'dairy', 'breakfast', 'canned'],
  },
  { when: ['dressing vinaigrette ranch'], allow: 'salad dressing' },
  { when: ['ranch', 'dressing'], reject: 'packet' },
  {
    when: ['marinara alfredo vodka pesto bolognese'],
    categories: ['sauce'],
    allow: 'pasta roasted garlic herb',
  },
  { when: ['hummus guacamole tzatziki salsa queso'], categories: ['sauce'], allow: 'dip' },
  { when: ['fry tot hash'], categories: ['prepared'], allow: 'potato' },
  { when: ['nugget tender strip popcorn rotisserie', 'chicken'], allow: 'breast breaded meat' },
];
