import { parseWordList } from './productText';

/** Packaging, grade and marketing words, which leave the product unchanged. */
export const NEUTRAL_WORDS = new Set(
  parseWordList(`a aa an and by d de el la la le n of on or per s the to with in you your our all no non not
  bag bagged bottle bottled box boxed brick bulk bunch bundle canister carton case clamshell container count ct cup
  dozen each fl floz gal gallon half jar jarred jug lb liter loaf loose multipack ounce oz pack package packaged
  packed packet pc pint pk pound pouch pre qt quart resealable shaker size sized squeeze squeezable tin tray tub tube
  twin unit vacuum value wrapped family party big deal club easy open convenient serving ready made use
  authentic best brand certified choice classic classics delicious everyday fancy farm farmed favorite fine fresh
  freshly gmo good goodness gourmet grade homestyle house imported kosher market natural naturally nature original
  plain premium prime pure quality raised real regular select selection signature simply special style traditional
  usda vitamin enriched bleached unbleached pasteurized ultra homogenized cultured iodized ripe ripened young
  raw uncooked caught wild large medium small jumbo colossal extra cut pressed cold first old fashioned new piece
  head crown california florida idaho alaska alaskan atlantic pacific wisconsin vermont local grown soft smooth rich
  hearty mild whole granulated washed triple trimmed hand milkfat fat free range cagefree pasture single chub steamable length`),
);

/** Words for a variety of the same food. The plain product ranks first. */
export const VARIETY_WORDS = new Set(
  parseWordList(`organic white yellow red green black brown mixed golden gold purple pink blue dark amber tri color colored
  light lowsodium sodium low reduced less lean thin thinly thick wide long short coarse finely mini petite baby little
  sweet hot spicy zesty bold robust tangy creamy crunchy chunky tender juicy firm sharp aged super
  salted unsalted lightly unsweetened seedless pitted peeled unpeeled deveined shelled blanched hulled
  boneless skinless bonein fullfat
  sliced slice diced chopped shredded grated crumbled minced halved quartered shaved cubed slivered julienne
  american asian chinese english european french greek indian irish italian japanese korean mediterranean mexican
  spanish thai vietnamese louisiana southern texas restaurant artisan country garden virgin refined unrefined
  unfiltered filtered angus glutenfree lactosefree refrigerated prepared toasted nonstick stoneground quick
  nobean nopulp nomsg rigate flaky stewing halves`),
);

/**
 * Foods, product types and treatments that make a different product. Every other word of the ingredient table,
 * apart from the two sets above, has the same effect.
 */
export const DISTINGUISHING_WORDS = parseWordList(`
  frozen canned can dried dry dehydrated freeze ground crushed cracked cooked roasted grilled baked fried smoked
  cured breaded battered marinated seasoned stuffed glazed candied sweetened frosted coated covered dipped filled
  infused flavor flavored scented scent whipped creamed mashed riced spiral spiralized pickled fermented crispy
  blackened braised boiled steamed sauteed caramelized crystallized spiced herbed peppered buttered buttery cheesy
  loaded deviled scrambled powdered liquid instant microwave iced sparkling spreadable condensed concentrated
  imitation vegan vegetarian nondairy substitute alternative replacer sugarfree saltfree grainfree diet keto protein
  carb variety assorted medley trio
  appetizer bar beverage bite blend bowl bratwurst brat brownie cake candy casserole cereal cheesecake chew chowder
  cobbler cocktail coffee cone cookie creamer creme crepe crisps croissant cupcake custard danish dessert dinner donut
  doughnut drink dumpling entree filling fritter frosting fudge gel gelatin gelato granola gum gummy helper icing jelly
  jerky kabob kefir kombucha latte lemonade limeade liqueur lunch lunchmeat margarine marshmallow meal mint mixer
  mousse nectar nog eggnog oatmeal omelet parfait pilaf pop popsicle praline pretzel pudding punch quiche roaster
  salad sandwich scone shake sherbet side skewer skillet smoothie snack sorbet souffle sprinkle starter strudel
  stuffing supplement sweetener taffy tart tea toffee tonic topper topping trail treat truffle turnover wafer wrap
  candle capsule cleaner lotion plant shampoo soap tablet wash wipe cat puppy
  acai agave aloe apricot barley berry birthday bison blackberry bourbon bran butterscotch cantaloupe caramel chai
  chia citrus clementine currant espresso fig flaxseed flax fruit grapefruit grapeseed guava hazelnut hemp hickory
  honeydew kiwi lavender macadamia matcha melon mesquite mocha multigrain nectarine papaya passion peppermint plum
  pomegranate prune raspberry rhubarb rum safflower soybean tangerine tequila turnip veal venison watermelon whiskey
  gizzard foot neck tongue tripe hock jowl cheek tip
  graham animal stewed harissa chimichurri tabbouleh nochicken nobeef nomeat nobutter nomilk butterfly scampi piccata florentine
  cordon kiev stroganoff gratin scalloped rancheros bruschetta crostini bisque gumbo jambalaya meatloaf
  lasagna calzone quesadilla ale cider schnapps margarita soured clotted eggless malt quail goose elk
  boar rabbit blackeye eyed sanding decorating rock`);
