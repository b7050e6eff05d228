export const KITCHEN_NOUNS = `
onion | cebolla | oignon | Zwiebel/-n | cipolla | cebola
red onion | cebolla morada, cebolla roja | oignon rouge | rote Zwiebel/-n | cipolla rossa | cebola roxa
spring onion, scallion, green onion | cebolleta | oignon nouveau, ciboule | Frühlingszwiebel/-n, Lauchzwiebel/-n | cipollotto | cebolinha
shallot | chalota | échalote | Schalotte | scalogno | chalota
garlic | ajo | ail | Knoblauch | aglio | alho
garlic clove, clove of garlic/cloves of garlic | diente de ajo | gousse d'ail | Knoblauchzehe | spicchio d'aglio | dente de alho
leek | puerro | poireau | Lauch, Porree | porro | alho-poró
carrot | zanahoria | carotte | Karotte, Möhre | carota | cenoura
potato/-es | patata, papa* | pomme de terre, patate | Kartoffel/-n | patata | batata
sweet potato/-es | boniato, camote | patate douce | Süßkartoffel/-n | patata dolce | batata-doce
tomato/-es | tomate, jitomate | tomate | Tomate | pomodoro | tomate
tomato paste, tomato purée | concentrado de tomate | concentré de tomate | Tomatenmark | concentrato di pomodoro | extrato de tomate
bell pepper | pimiento | poivron | Paprikaschote | peperone | pimentão
red pepper | pimiento rojo | poivron rouge | rote Paprika | peperone rosso | pimentão vermelho
green pepper | pimiento verde | poivron vert | grüne Paprika | peperone verde | pimentão verde
chili/-es, chilli/-es | guindilla, ají, chile* | piment | Chili, Chilischote | peperoncino | malagueta
cucumber | pepino | concombre | Gurke | cetriolo | pepino
gherkin, pickle | pepinillo | cornichon | Gewürzgurke | cetriolino | picles
zucchini, courgette | calabacín/calabacines | courgette | Zucchini | zucchina | abobrinha
eggplant, aubergine | berenjena | aubergine | Aubergine | melanzana | berinjela
pumpkin | calabaza | potiron, citrouille | Kürbis/-se | zucca | abóbora
cabbage | repollo, col* | chou | Weißkohl, Kohl* | cavolo | repolho
red cabbage | col lombarda | chou rouge | Rotkohl | cavolo rosso | repolho roxo
cauliflower | coliflor | chou-fleur | Blumenkohl | cavolfiore | couve-flor
broccoli | brócoli | brocoli | Brokkoli | broccoli | brócolis
spinach | espinacas | épinards | Spinat | spinaci | espinafre
lettuce | lechuga | laitue | Kopfsalat | lattuga | alface
celery | apio | céleri | Sellerie | sedano | aipo
beet, beetroot | remolacha | betterave | Rote Bete | barbabietola | beterraba
turnip | nabo | navet | Rübe | rapa | nabo
radish | rábano | radis | Radieschen | ravanello | rabanete
asparagus | espárragos | asperges | Spargel | asparagi | aspargos
artichoke | alcachofa | artichaut | Artischocke | carciofo | alcachofra
fennel | hinojo | fenouil | Fenchel | finocchio | funcho
mushroom | champiñón/champiñones, seta | champignon | Pilz/-e, Champignon/-s | fungo/funghi | cogumelo
pea | guisante, arveja | petit pois | Erbse | pisello | ervilha
bean | frijol, alubia | haricot | Bohne | fagiolo | feijão
green bean | judía verde/judías verdes | haricot vert/haricots verts | grüne Bohne | fagiolino | vagem
lentil | lenteja | lentille* | Linse* | lenticchia | lentilha
chickpea | garbanzo | pois chiche/-s | Kichererbse | cece | grão-de-bico
corn | maíz | maïs | Mais | mais | milho
olive | aceituna | olive | Olive | oliva | azeitona
avocado | aguacate, palta | avocat* | Avocado/-s | avocado | abacate
ginger | jengibre | gingembre | Ingwer | zenzero | gengibre
apple | manzana | pomme | Apfel/Äpfel | mela | maçã
pear | pera | poire | Birne | pera | pera
banana | plátano | banane | Banane | banana | banana
lemon | limón/limones | citron | Zitrone | limone | limão/limões
lime | lima* | citron vert | Limette | lime | lima*
lemon juice | zumo de limón, jugo de limón | jus de citron | Zitronensaft | succo di limone | suco de limão
lemon zest | ralladura de limón | zeste de citron | Zitronenschale | scorza di limone | raspas de limão
orange | naranja | orange | Orange | arancia | laranja
strawberry | fresa | fraise | Erdbeere | fragola | morango
raspberry | frambuesa | framboise | Himbeere | lampone | framboesa
blueberry | arándano | myrtille | Heidelbeere, Blaubeere | mirtillo | mirtilo
cherry | cereza | cerise | Kirsche | ciliegia | cereja
peach | melocotón/melocotones, durazno | pêche* | Pfirsich/-e | pesca* | pêssego
apricot | albaricoque | abricot | Aprikose | albicocca | damasco
plum | ciruela | prune | Pflaume, Zwetschge | prugna | ameixa
grape | uva | raisin | Traube | uva | uva
raisin | uva pasa, pasas* | raisin sec/raisins secs | Rosine | uvetta | uva-passa
pineapple | piña | ananas | Ananas | ananas | abacaxi
coconut milk | leche de coco | lait de coco | Kokosmilch | latte di cocco | leite de coco
peanut | cacahuete, cacahuate, maní | cacahuète, arachide | Erdnuss/Erdnüsse | arachide | amendoim/amendoins
nut | fruto seco/frutos secos | fruit à coque | Nuss/Nüsse | frutta a guscio | fruto seco/frutos secos
walnut | nuez/nueces | noix | Walnuss/Walnüsse | noce | noz
almond | almendra | amande | Mandel/-n | mandorla | amêndoa
hazelnut | avellana | noisette | Haselnuss/Haselnüsse | nocciola | avelã
pecan | nuez pecana | noix de pécan | Pekannuss/Pekannüsse | noce pecan | noz-pecã
pine nut | piñón/piñones | pignon de pin | Pinienkern/-e | pinolo | pinhão/pinhões
chocolate chips | pepitas de chocolate | pépites de chocolat | Schokotropfen | gocce di cioccolato | gotas de chocolate
sesame | sésamo, ajonjolí | sésame | Sesam | sesamo | gergelim
egg | huevo | œuf, oeuf | Ei/-er | uovo/uova | ovo
egg yolk, yolk | yema* | jaune d'œuf, jaune d'oeuf | Eigelb | tuorlo | gema
egg white | clara de huevo | blanc d'œuf, blanc d'oeuf | Eiweiß* | albume | clara de ovo
milk | leche | lait | Milch | latte | leite
buttermilk | suero de leche | babeurre | Buttermilch | latticello | leitelho
butter | mantequilla | beurre | Butter | burro | manteiga
cream*, heavy cream, double cream | nata | crème liquide | Sahne, Schlagsahne | panna | creme de leite
sour cream | crema agria | crème aigre | saure Sahne, Schmand | panna acida | creme azedo
cream cheese | queso crema | fromage frais | Frischkäse | formaggio spalmabile | queijo creme
cheese | queso | fromage | Käse | formaggio | queijo
parmesan | parmesano | parmesan | Parmesan | parmigiano | parmesão
yogurt, yoghurt | yogur | yaourt | Joghurt | yogurt | iogurte
flour, plain flour, all-purpose flour | harina | farine | Mehl, Weizenmehl | farina | farinha
cornstarch, cornflour | maicena | fécule de maïs, maïzena | Speisestärke | amido di mais | amido de milho
sugar, caster sugar | azúcar | sucre | Zucker | zucchero | açúcar
brown sugar | azúcar moreno | cassonade, sucre roux | brauner Zucker | zucchero di canna | açúcar mascavo
icing sugar, powdered sugar | azúcar glas | sucre glace | Puderzucker | zucchero a velo | açúcar de confeiteiro
vanilla sugar | azúcar avainillado | sucre vanillé | Vanillezucker | zucchero vanigliato | açúcar de baunilha
vanilla | vainilla | vanille | Vanille | vaniglia | baunilha
honey | miel | miel | Honig | miele | mel
jam* | mermelada | confiture | Marmelade | marmellata | geleia
yeast | levadura | levure | Hefe | lievito | fermento
baking powder | levadura química, polvo de hornear | levure chimique | Backpulver | lievito per dolci | fermento em pó
baking soda, bicarbonate of soda | bicarbonato | bicarbonate de soude | Natron | bicarbonato | bicarbonato
cocoa | cacao | cacao | Kakao | cacao | cacau
chocolate | chocolate | chocolat | Schokolade | cioccolato | chocolate
bread | pan | pain | Brot | pane | pão
bread roll | panecillo | petit pain | Brötchen | panino | pãozinho
breadcrumbs | pan rallado | chapelure | Semmelbrösel, Paniermehl | pangrattato | farinha de rosca
rice | arroz | riz | Reis | riso* | arroz
pasta | pasta* | pâtes | Nudeln | pasta* | macarrão
oats | avena | flocons d'avoine | Haferflocken | avena | aveia
dough, batter* | masa* | pâte | Teig | impasto | massa*
puff pastry | hojaldre | pâte feuilletée | Blätterteig | pasta sfoglia | massa folhada
shortcrust pastry | masa quebrada | pâte brisée | Mürbeteig | pasta frolla | massa quebrada
filling* | relleno* | garniture | Füllung | ripieno | recheio
icing, glaze, frosting | glaseado | glaçage | Glasur | glassa | glacê
sauce | salsa* | sauce | Soße | salsa*, sugo | molho
soup | sopa | soupe | Suppe | zuppa | sopa
cake | pastel, bizcocho | gâteau | Kuchen | torta | bolo
pancake | tortita | crêpe | Pfannkuchen | frittella | panqueca
cookie*, biscuit | galleta | biscuit | Keks/-e | biscotto | biscoito
salt | sal | sel | Salz | sale* | sal
pepper | pimienta | poivre | Pfeffer | pepe | pimenta
peppercorn | grano de pimienta | grain de poivre | Pfefferkorn/Pfefferkörner | grano di pepe | grão de pimenta
oil* | aceite | huile | Öl | olio | óleo
olive oil | aceite de oliva | huile d'olive | Olivenöl | olio d'oliva | azeite
lard | manteca de cerdo | saindoux | Schmalz | strutto | banha
vinegar | vinagre | vinaigre | Essig | aceto | vinagre
mustard | mostaza | moutarde | Senf | senape | mostarda
soy sauce | salsa de soja | sauce soja | Sojasoße, Sojasauce | salsa di soia | molho de soja
broth, stock* | caldo | bouillon | Brühe | brodo | caldo
chicken stock, chicken broth | caldo de pollo | bouillon de volaille | Hühnerbrühe | brodo di pollo | caldo de galinha
beef stock, beef broth | caldo de carne | bouillon de bœuf | Rinderbrühe | brodo di carne | caldo de carne
vegetable stock, vegetable broth | caldo de verduras | bouillon de légumes | Gemüsebrühe | brodo vegetale | caldo de legumes
red wine | vino tinto | vin rouge | Rotwein | vino rosso | vinho tinto
white wine | vino blanco | vin blanc | Weißwein | vino bianco | vinho branco
parsley | perejil | persil | Petersilie | prezzemolo | salsinha
coriander, cilantro | cilantro | coriandre | Koriander | coriandolo | coentro
basil | albahaca | basilic | Basilikum | basilico | manjericão
thyme | tomillo | thym | Thymian | timo | tomilho
rosemary | romero | romarin | Rosmarin | rosmarino | alecrim
oregano | orégano | origan | Oregano | origano | orégano
marjoram | mejorana | marjolaine | Majoran | maggiorana | manjerona
sage | salvia | sauge | Salbei | salvia | sálvia
mint | menta, hierbabuena | menthe | Minze | menta | hortelã
dill | eneldo | aneth | Dill | aneto | endro
chives | cebollino | ciboulette | Schnittlauch | erba cipollina | cebolinho
bay leaf/bay leaves | hoja de laurel, laurel | feuille de laurier, laurier | Lorbeerblatt/Lorbeerblätter | alloro | folha de louro
cinnamon | canela | cannelle | Zimt | cannella | canela
nutmeg | nuez moscada | noix de muscade, muscade | Muskatnuss, Muskat | noce moscata | noz-moscada
cumin | comino | cumin | Kreuzkümmel | cumino | cominho
ground cumin | comino molido | cumin moulu | gemahlener Kreuzkümmel | cumino macinato | cominho moído
ground coriander | cilantro molido | coriandre moulue | gemahlener Koriander | coriandolo macinato | coentro moído
ground cinnamon | canela molida | cannelle moulue | gemahlener Zimt | cannella macinata | canela moída
ground ginger | jengibre molido | gingembre moulu | gemahlener Ingwer | zenzero macinato | gengibre moído
caraway | alcaravea | carvi | Kümmel | carvi | alcaravia
turmeric | cúrcuma | curcuma | Kurkuma | curcuma | cúrcuma
saffron | azafrán | safran | Safran | zafferano | açafrão
paprika | pimentón | paprika | Paprikapulver | paprica | páprica
beef | ternera, carne de res | bœuf, boeuf | Rindfleisch | manzo | carne de vaca
minced meat, ground meat | carne picada, carne molida | viande hachée | Hackfleisch | carne macinata | carne moída
pork | carne de cerdo | porc | Schweinefleisch | carne di maiale | carne de porco
lamb | cordero | agneau | Lammfleisch | agnello | cordeiro
chicken | pollo | poulet | Hähnchen, Huhn | pollo | frango
chicken breast | pechuga de pollo | blanc de poulet | Hähnchenbrust | petto di pollo | peito de frango
chicken thigh | muslo de pollo | cuisse de poulet | Hähnchenschenkel | coscia di pollo | coxa de frango
bacon | tocino, panceta | lardons | Speck | pancetta | toucinho
ham | jamón | jambon | Schinken | prosciutto | presunto
sausage | salchicha | saucisse | Wurst/Würste | salsiccia | linguiça
salmon | salmón | saumon | Lachs | salmone | salmão
tuna | atún | thon | Thunfisch | tonno | atum
cod | bacalao | cabillaud | Kabeljau | merluzzo | bacalhau
shrimp, prawn | gamba, camarón/camarones | crevette | Garnele | gambero | camarão/camarões
mussel | mejillón/mejillones | moule* | Miesmuschel/-n | cozza | mexilhão
seafood, shellfish | marisco, mariscos | fruits de mer | Meeresfrüchte | frutti di mare | frutos do mar
frying pan, skillet, pan* | sartén | poêle | Pfanne | padella | frigideira
pot*, saucepan | olla, cazuela, cazo | casserole, cocotte | Topf/Töpfe | pentola | panela
bowl | bol, cuenco | saladier, bol | Schüssel/-n | ciotola | tigela
oven | horno | four | Backofen, Ofen | forno | forno
baking tray, baking sheet | bandeja de horno | plaque de cuisson | Backblech | teglia | assadeira
baking paper | papel de horno | papier sulfurisé | Backpapier | carta forno | papel manteiga
cake tin, baking dish | molde para tartas | moule à gâteau | Backform, Springform | tortiera | forma de bolo
loaf pan, loaf tin | molde alargado | moule à cake | Kastenform | stampo da plumcake | forma de pão
lid | tapa* | couvercle | Deckel | coperchio | tampa
spoon | cuchara | cuillère | Löffel | | colher*
sieve | colador | passoire | Sieb | colino | peneira
blender | batidora, licuadora | mixeur | Mixer, Pürierstab | frullatore | liquidificador
fridge | nevera, heladera | frigo | Kühlschrank | frigo | geladeira
knife/knives | cuchillo | couteau | Messer | coltello | faca
fork | tenedor | fourchette | Gabel/-n | forchetta | garfo
slice* | rodaja, loncha, rebanada | rondelle, lamelle | Scheibe* | fetta | fatia
quarter* | cuarto* | quartier* | Viertel* | quarto* | quarto*
cube* | dado* | dé* | Würfel* | cubetto* | cubo*
strip* | tira* | lanière | Streifen* | striscia* | tira*
sprig | ramita | brin* | Zweig/-e* | rametto | raminho
kitchen paper, paper towel | papel de cocina | essuie-tout | Küchenpapier | carta da cucina | papel-toalha
foil | papel de aluminio | papier d'aluminium | Alufolie | carta stagnola | papel-alumínio
pinch | pizca | pincée | Prise | pizzico | pitada
handful | puñado | poignée* | Handvoll | manciata | punhado
packet* | sobrecito | sachet | Päckchen* | bustina | saqueta
teaspoon, tsp | cucharadita | cuillère à café | Teelöffel, TL | cucchiaino | colher de chá
tablespoon, tbsp | cucharada | cuillère à soupe | Esslöffel, EL | cucchiaio/cucchiai | colher de sopa
low heat | fuego lento, fuego bajo | feu doux | schwacher Hitze, kleiner Hitze | fuoco basso | fogo baixo
medium heat | fuego medio | feu moyen | mittlerer Hitze | fuoco medio | fogo médio
high heat | fuego fuerte, fuego alto | feu vif | starker Hitze | fuoco alto | fogo alto
`

/** What follows an ingredient after a comma. */
export const KITCHEN_NOTES = `
optional | opcional | facultatif | optional, nach Belieben
to taste | al gusto | selon le goût | nach Geschmack
to serve, for serving | para servir | pour servir | zum Servieren
for frying | para freír | pour la cuisson | zum Braten
at room temperature | a temperatura ambiente | à température ambiante | zimmerwarm
softened, soft | en pomada | ramolli, mou | weich
melted | derretido, derretida | fondu | zerlassen, geschmolzen
chopped | picado, picada | haché | gehackt
finely chopped, minced | picado fino | finement haché | fein gehackt
roughly chopped | troceado | grossièrement haché | grob gehackt
sliced | en rodajas | en tranches | in Scheiben
thinly sliced, finely sliced | en rodajas finas | émincé | in dünnen Scheiben
diced, cubed | en dados | en dés | gewürfelt
grated | rallado, rallada | râpé | gerieben
crushed | machacado | écrasé | zerdrückt
peeled | sin piel | épluché | geschält
beaten | batido | battu | verquirlt
drained | escurrido | égoutté | abgetropft
halved | por la mitad | coupé en deux | halbiert
`
