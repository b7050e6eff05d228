/** English, Spanish, French and German. The infinitive comes first, and then other forms and synonyms. */
export const COOKING_VERBS = `
add*, throw in*, tip in*, put in*, crack in* | añadir*, añade*, agregar*, agrega*, echar*, echa*, incorporar* | ajouter*, ajoutez* | dazugeben*, hinzufügen*, hinzugeben*, zugeben*, hineingeben*
put*, place*, transfer*, pop*, lay*, scrape* | poner*, pon*, colocar*, meter* | mettre*, mettez*, placer*, déposer* | geben*, legen*, füllen*, stellen*, schieben*
put on top*, top with* | poner encima* | disposer dessus* | darauflegen, darübergeben
take* | tomar*, coger* | prendre*, prenez* | nehmen*
remove*, take out* | retirar*, sacar*, quitar* | retirer*, sortir*, enlever* | herausnehmen*, entfernen*
wash* | lavar* | laver*, lavez* | waschen*
rinse | enjuagar, enjuaga, enjuagamos | rincer, rincez | abspülen
pat dry, dry* | secar* | sécher*, éponger | trocken tupfen
soak | remojar, remoja, remojamos | faire tremper, tremper, trempez | einweichen
drain | escurrir, escurre, escurrimos | égoutter, égouttez, égoutte | abgießen, abtropfen lassen
peel | pelar, pela, pelamos | éplucher, épluchez, épluche, peler, pelez | schälen, schäle
cut* | cortar*, corta* | couper*, coupez* | schneiden*
chop | picar, pica, picamos, trocear, trocea, troceamos | hacher, hachez | hacken*, kleinschneiden, klein schneiden
finely chop, mince | picar finamente | hacher finement | fein hacken
slice* | laminar | émincer, émincez, émince | in Scheiben schneiden
dice*, cube* | cortar en dados | couper en dés | würfeln*
halve* | partir por la mitad* | couper en deux* | halbieren*
quarter* | cortar en cuartos* | couper en quatre* | vierteln*
grate | rallar, ralla, rallamos | râper, râpez | reiben*, raspeln
crush*, mash*, mash up*, smash* | machacar, aplastar* | écraser*, écrasez* | zerdrücken, stampfen*
crumble* | desmenuzar | émietter | zerbröseln
sift | tamizar | tamiser, tamisez | durchsieben
mix*, mix together*, combine*, toss* | mezclar*, mezcla* | mélanger, mélangez | vermengen, verrühren, mischen*, vermischen*
stir* | remover*, remueve, removemos | remuer, remuez, remue | umrühren, rühren*
stir in, mix in, whisk in, beat in* | añadir removiendo* | incorporer*, incorporez | unterrühren, einrühren
fold in | incorporar con cuidado* | incorporer délicatement | unterheben
whisk, whisk together, beat*, whip*, cream* | batir*, bate*, batimos | fouetter, fouettez, fouette, battre*, battez* | schaumig schlagen, verquirlen, schaumig rühren
blend*, blitz*, purée | triturar, tritura, trituramos, licuar, licúa | mixer*, mixez | pürieren
knead | amasar, amasa, amasamos | pétrir, pétrissez | kneten, verkneten
roll out* | estirar* | étaler*, étalez* | ausrollen*
spread* | extender*, repartir* | répartir*, répartissez* | verteilen*, verstreichen*
shape*, form* | formar* | former*, façonner* | formen*
rub* | frotar* | frotter* | einreiben
brush* | pincelar | badigeonner, badigeonnez | bestreichen
grease* | engrasar, engrasa, engrasamos | beurrer, beurrez | einfetten
line* | forrar* | tapisser* | auslegen*
stuff*, fill* | rellenar* | farcir, garnir* | befüllen*
pour* | verter, vierte, vertemos | verser*, versez* | gießen, gieße
pour in* | verter* | verser* | angießen, dazugießen, aufgießen
sprinkle, sprinkle on*, scatter* | espolvorear, espolvorea, espolvoreamos | saupoudrer, saupoudrez, parsemer, parsemez | darüberstreuen, darüber streuen, bestreuen, streuen*
drizzle* | rociar* | arroser* | beträufeln
squeeze* | exprimir | presser* | auspressen
season* | sazonar, sazona, sazonamos, salpimentar, salpimienta | assaisonner, assaisonnez | würzen, abschmecken
taste* | probar* | goûter*, goûtez* | probieren*
marinate | marinar | faire mariner, laisser mariner | marinieren
preheat | precalentar, precalienta, precalentamos | préchauffer, préchauffez, préchauffe | vorheizen
heat*, heat up*, warm* | calentar*, calienta*, poner a calentar* | faire chauffer*, chauffer* | erhitzen*, erwärmen*
melt* | derretir, derrite, derretimos | faire fondre, faites fondre | schmelzen*, zerlassen
fry, sauté, saute, sear, soften* | freír, fríe, freímos, sofreír, sofríe, sofreímos, rehogar, rehoga, rehogamos, pochar, pocha, pochamos | faire revenir*, faites revenir, frire | anbraten, braten*, anschwitzen, andünsten, glasig dünsten, dünsten
brown* | dorar | faire dorer, faites dorer | bräunen*
toast*, grill* | tostar | faire griller | rösten
deglaze | desglasar | déglacer, déglacez | ablöschen
bring to the boil, bring to a boil | llevar a ebullición | porter à ébullition | aufkochen
boil* | hervir, hierve, hierva, hervimos | faire bouillir, faites bouillir, bouillir | kochen*
parboil, blanch | escaldar | précuire | vorkochen, blanchieren
simmer, let simmer | cocer a fuego lento | laisser mijoter, mijoter, mijotez | köcheln lassen, köcheln, schmoren lassen, schmoren
cook* | cocinar*, cocer, cuece, cocemos, cuajar* | faire cuire, faites cuire, cuire | garen
steam* | cocer al vapor | cuire à la vapeur | dämpfen*
bake | hornear, hornea, horneamos | enfourner, enfournez, enfourne | backen, backe*
roast* | asar | faire rôtir | im Ofen braten
turn*, flip* | dar la vuelta a*, dar la vuelta* | retourner*, retournez* | wenden*
turn down*, lower*, reduce* | bajar*, reducir* | réduire*, baisser* | reduzieren*
turn off* | apagar* | éteindre* | ausschalten*
cover* | tapar*, cubrir* | couvrir*, couvrez* | abdecken*, zudecken*
leave to rest*, let rest*, rest*, let sit*, let stand* | dejar reposar | laisser reposer, laissez reposer | ruhen lassen*, ziehen lassen*
leave to rise*, let rise* | dejar levar | laisser lever | gehen lassen*
leave to cool*, let cool*, cool* | dejar enfriar | laisser refroidir, laissez refroidir | abkühlen lassen
chill*, refrigerate | refrigerar | réserver au frais | kalt stellen
set aside* | reservar* | réserver* | beiseitestellen
serve* | servir*, sirve* | servir*, servez* | servieren, anrichten*
`
