import { each } from '../lists'

const VEGETABLES = `artichoke, arugula/rocket, asparagus, aubergine/eggplant/brinjal, avocado,
  bamboo shoot, beansprout/bean sprout, sprout, brussels sprout, beet/beetroot, bitter melon,
  bok choy/pak choi/bok choi, broccoli, broccolini, cabbage, carrot, cassava/yuca, cauliflower,
  celeriac, celery, chard, chayote, chicory, collard greens/collards, corn/sweetcorn/sweet corn/kernel corn,
  courgette/zucchini, cucumber, daikon, edamame, endive, escarole, fennel, galangal, garlic, ginger,
  horseradish, jicama, kale, kohlrabi, leek, lemongrass/lemon grass, lettuce, lotus root, mushroom,
  okra, olive, onion, parsnip, pea, plantain, potato/spud, sweet-potato, pumpkin, radicchio, radish,
  rhubarb, rutabaga/swede, scallion/spring onion/green onion, shallot, sorrel, spinach, squash, taro,
  tomatillo, tomato, turnip, water-chestnut, watercress, yam, seaweed, nori, kombu/kelp, wakame,
  capsicum/bell pepper/sweet pepper/peppers, grape leaf/vine leaf, nettle, truffle, hominy,
  ${each('# capsicum/# pepper/# bell pepper', 'red, green, yellow, orange')},
  chilli/chili/chile/chilly/chili pepper/chilli pepper/chile pepper/hot pepper,
  ${each(
    '# chilli/#/# pepper/# chili/# chile',
    'jalapeño, serrano, habanero, poblano, chipotle, ancho, guajillo, scotch bonnet'
  )},
  ${each('# mushroom/#', 'shiitake, porcini, portobello, cremini, enoki, chanterelle, morel')},
  ${each('# mushroom', 'button, oyster, chestnut')}, ${each('# cabbage', 'napa, savoy')},
  ${each('# lettuce/#', 'romaine, iceberg')}, butternut squash/butternut, pearl onion,
  ${each('# tomato', 'cherry, plum, roma, grape')}, ${each('# pea', 'snow, snap, split')},
  ${each('# potato', 'russet, new, baking, yukon gold, waxy, floury')}`

const FRUITS_AND_NUTS = `apple, apricot, banana, berry, blackberry, blackcurrant, blueberry, cherry,
  clementine, coconut, cranberry, currant, dates, fig, gooseberry, grape, grapefruit, guava,
  jackfruit, kiwi, lemon, lime, lychee, mandarin, mango, melon, nectarine, orange, papaya,
  passion fruit, peach, pear, persimmon, pineapple, plum, pomegranate, prune, quince, raisin,
  raspberry, strawberry, sultana, tamarind, tangerine, watermelon, dried fruit, mixed peel, almond,
  cashew/cashew nut, chestnut, hazelnut, macadamia, nut, peanut/groundnut, pecan, pine nut,
  pistachio, walnut, flaxseed/flax/linseed, chia, sesame, poppy seed, sunflower seed, barberry`

const MEAT_AND_FISH = `bacon, beef, brisket, chicken/hen, chorizo, duck, goat, goose, guanciale, ham,
  hamburger meat, hot dog, kidney, lamb, lardon, liver, meat, mince, mutton, oxtail, pancetta,
  pastrami, pepperoni, pork, prosciutto, quail, rabbit, salami, sausage, kielbasa, andouille,
  bratwurst, short rib, spare rib, sirloin, ribeye/rib eye, steak, tenderloin, tripe, turkey, veal,
  venison, corned beef, chuck roast, black pudding, anchovy, sea bass, bream, calamari/squid, carp,
  catfish, clam, cod, crab/crabmeat, crayfish/crawfish, eel, fish, haddock, hake, halibut, herring,
  lobster, mackerel, monkfish, mussel, octopus, oyster, prawn, salmon, sardine, scallop, seafood,
  shrimp, snapper, swordfish, tilapia, trout, tuna, bonito, snail, foie gras, tofu/bean curd, tempeh,
  seitan`

const DAIRY = `butter, buttermilk, cheese, cream, crème fraîche, curd, egg, yolk egg/egg yolk/yolk,
  white egg/egg white/whites, ghee, ice-cream, kefir, labneh, lard, margarine, milk, paneer, shortening, suet,
  dripping, yogurt/yoghurt, half-and-half,
  ${each('# cream', 'sour, heavy, double, single, whipping, heavy whipping, clotted')},
  ${each('# milk', 'condensed, sweetened condensed, evaporated, coconut, almond, oat, soy, skim')},
  ${each('# cheese', "cream, cottage, goat, goat's, blue, Swiss, American, jack")}, coconut cream,
  ${each(
    '# cheese/#',
    `cheddar, Parmesan, parmigiano, parmigiano reggiano, pecorino, romano, mozzarella, ricotta, feta,
    Gruyère, gouda, brie, mascarpone, provolone, halloumi, gorgonzola, fontina, emmental, manchego,
    monterey jack, cotija, queso fresco, stilton, burrata`
  )}`

const GRAINS_AND_PULSES = `flour, barley, bran, bread, breadcrumb/bread crumb, panko, baguette, brioche,
  bun, ciabatta, cracker, crouton, bagel, english muffin, pita bread/pita/pitta, tortilla, sourdough,
  buckwheat, bulgur, cornmeal, cornflake, cornstarch/corn starch/cornflour, couscous, farro, grits,
  masa/masa harina, matzo, millet, oats/oatmeal, polenta, quinoa, rice, semolina/rava/sooji, starch,
  tapioca, arrowroot, wheat, besan, atta, maida, pasta, noodle, macaroni, spaghetti, penne, linguine,
  fettuccine, tagliatelle, rigatoni, fusilli, orzo, gnocchi, vermicelli, rice paper, wrapper,
  lasagne sheet/lasagna sheet/lasagna noodle, puff pastry, filo/phyllo, shortcrust pastry, pie crust,
  ladyfinger, graham cracker, digestive biscuit/digestive, biscuit, bean, lentil, dal/dhal/daal,
  chickpea/chick pea/garbanzo/garbanzo bean, soybean/soy bean, black-eyed pea,
  ${each(
    '# flour',
    `all-purpose, plain, self-raising, self-rising, bread, cake, strong, wheat, whole wheat, wholemeal,
    rye, rice, corn, almond, gram, chickpea, spelt, buckwheat, tapioca, coconut, pastry`
  )},
  ${each('# rice/#', 'basmati, arborio')}, ${each('# noodle/#', 'ramen, udon, soba')},
  ${each('# rice', 'jasmine, long grain, short grain, sushi, sticky, glutinous, wild')},
  ${each('# noodle', 'egg, rice, glass')}, ${each('# wrapper', 'wonton, dumpling, spring roll')},
  ${each('# bean', 'kidney, pinto, cannellini, navy, lima, fava, broad, mung, baked, refried')},
  ${each('# dal', 'toor, urad, chana, moong, masoor')}, ${each('# bread', 'rye, sourdough')}`

const HERBS_AND_SPICES = `salt, pepper, peppercorn, ajwain, allspice, anise/aniseed, star anise,
  asafoetida/hing, baharat, basil, bay leaf/bay, berbere, caraway, cardamom, cayenne/cayenne pepper,
  chervil, chive, cilantro, cinnamon, clove, coriander, cumin/jeera, curry leaf, curry powder,
  curry paste, ginger garlic paste, dill, fenugreek/methi, five spice, herb, herbes de provence, juniper berry, lavender,
  lime-leaf/kaffir lime leaf, mace, marjoram, masala, garam masala, chaat masala/chat masala, mint,
  mixed spice, MSG, nigella, nutmeg, oregano, paprika, parsley, ras el hanout, rosemary, saffron, sage,
  sumac, tarragon, thyme, turmeric/haldi, vanilla, za'atar, bouquet garni, old bay, gochugaru, achiote,
  pepper-flake/red pepper flake/crushed red pepper/chilli flake/chili flake,
  ${each('# salt', 'sea, kosher, table, celery, garlic, rock, seasoned')},
  ${each('# seasoning', 'Italian, Cajun, Creole, taco, poultry, jerk')}`

const STORE_CUPBOARD = `water/ice water/pasta water/cooking water, ice/ice cube, oil, cooking spray, vinegar, balsamic vinegar/balsamic,
  stock, broth, bouillon, stock-cube/bouillon cube, dashi, sugar, honey, jaggery, molasses, treacle,
  syrup, agave, stevia, sweetener, jam, jelly, marmalade, chocolate, cocoa/cacao, caramel, marzipan,
  marshmallow, sprinkles, dulce de leche, Nutella, peanut-butter, almond-butter, applesauce, yeast,
  baking-powder, baking-soda/bicarbonate of soda/bicarb/bicarbonate/bread soda, cream-of-tartar,
  gelatin/gelatine, agar, pectin, sourdough starter, food colouring/food coloring, rosewater/rose water,
  orange blossom water, coffee, espresso, tea, matcha, ketchup, mayonnaise/mayo, mustard,
  Dijon mustard/Dijon, relish, pickle/gherkin/cornichon, caper, sauerkraut, kimchi, chutney, salsa,
  pesto, passata, tahini, miso, gochujang, doenjang, doubanjiang, harissa, sambal, wasabi, tamari,
  mirin, sake, salad-cream, ranch dressing, vinaigrette, liquid smoke, wine, beer/ale/lager, stout,
  cider, brandy, cognac, rum, sherry, vermouth, vodka, whisky/whiskey, bourbon, marsala, madeira,
  liqueur, amaretto, kirsch, champagne, cola, soda-water/club soda/sparkling water,
  ${each(
    '# oil',
    `olive, extra virgin olive, vegetable, canola, rapeseed, sunflower, sesame, sesame seed, coconut,
    peanut, corn, palm, mustard, avocado, grapeseed, cooking, neutral, chili, chilli, truffle`
  )},
  ${each('cream of # soup', 'mushroom, celery, potato, chicken')},
  ${each('# vinegar', 'cider, apple cider, wine, rice, rice wine, sherry, malt')},
  ${each('# sugar', 'caster, granulated, demerara, muscovado, palm, cane, coconut, vanilla')},
  icing-sugar/powdered sugar/confectioners sugar/confectioner's sugar,
  ${each('# syrup', 'maple, golden, corn, simple')}, ${each('# wine', 'rice, Shaoxing, cooking')},
  ${each('# sauce/#', 'soy, soya, Worcestershire, hoisin, sriracha, Tabasco, marinara')},
  ${each('# sauce', 'hot, barbecue, BBQ, teriyaki, tartar, Worcester, pizza')}`

export const FOODS = [
  VEGETABLES,
  FRUITS_AND_NUTS,
  MEAT_AND_FISH,
  DAIRY,
  GRAINS_AND_PULSES,
  HERBS_AND_SPICES,
  STORE_CUPBOARD,
].join(',')
