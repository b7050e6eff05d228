export const EVERYDAY_NOUNS = `
pill | pastilla, píldora | comprimé, pilule | Tablette, Pille | compressa, pillola | comprimido, pílula
painkiller | analgésico | antidouleur | Schmerzmittel | antidolorifico | analgésico
pharmacy | farmacia | pharmacie | Apotheke | farmacia | farmácia
headache | dolor de cabeza | mal de tête | Kopfschmerzen | mal di testa | dor de cabeça
stomach ache | dolor de estómago | mal au ventre | Bauchschmerzen | mal di pancia | dor de barriga
sore throat | dolor de garganta | mal de gorge | Halsschmerzen | mal di gola | dor de garganta
toothache | dolor de muelas | mal aux dents | Zahnschmerzen | mal di denti | dor de dente
fever | fiebre | fièvre | Fieber | febbre | febre
cough | tos | toux | Husten | tosse | tosse
dizzy | mareado, mareada | étourdi | schwindelig | stordito | tonto
pregnant | embarazada | enceinte* | schwanger | incinta | grávida
allergic | alérgico, alérgica | allergique | allergisch | allergico, allergica | alérgico, alérgica
knee | rodilla | genou/-x | Knie | ginocchio | joelho
ankle | tobillo | cheville | Knöchel | caviglia | tornozelo
shoulder | hombro | épaule | Schulter | spalla | ombro
chest | pecho | poitrine | Brustkorb | petto | peito
throat | garganta | gorge | Kehle | gola | garganta
lung | pulmón/pulmones | poumon | Lunge | polmone | pulmão/pulmões
liver | hígado | foie | Leber | fegato | fígado
kidney | riñón/riñones | rein | Niere | rene | rim/rins
aunt | tía | tante | Tante | zia | tia
uncle | tío | oncle | Onkel | zio | tio
grandmother, grandma | abuela | grand-mère | Großmutter, Oma | nonna | avó
grandfather, grandpa | abuelo/abuelo | grand-père | Großvater, Opa | nonno/nonno | avô
nephew | sobrino | neveu | Neffe | | sobrinho
niece | sobrina | nièce | Nichte | | sobrinha
brother | hermano | frère | Bruder | fratello | irmão
sister | hermana | sœur | Schwester/-n | sorella | irmã
mother | madre | mère | Mutter | madre | mãe
birthday | cumpleaños | anniversaire* | Geburtstag | compleanno | aniversário*
ticket | billete, boleto | billet | Fahrkarte, Fahrschein/-e | biglietto | bilhete
suitcase | maleta | valise | Koffer | valigia | mala
luggage | equipaje | bagages | Gepäck | bagaglio | bagagem
backpack | mochila | sac à dos | Rucksack | zaino | mochila
wallet | billetera | porte-monnaie | Geldbeutel, Portemonnaie | portafoglio | carteira
umbrella | paraguas | parapluie | Regenschirm | ombrello | guarda-chuva
charger | cargador | chargeur | Ladegerät/-e | caricabatterie | carregador
password | contraseña | mot de passe | Passwort | password | senha
platform* | andén | quai | Bahnsteig | binario* | plataforma*
bus stop | parada de autobús | arrêt de bus | Bushaltestelle | fermata dell'autobus | ponto de ônibus
bus/-es | autobús | bus | Bus | autobus | ônibus, autocarro
train* | tren | train* | Zug* | treno | trem, comboio
traffic light | semáforo | feu rouge | Ampel | semaforo | semáforo
elevator | ascensor | ascenseur | Aufzug | ascensore | elevador
toilet, restroom | baño* | toilettes | Toilette | bagno* | banheiro, casa de banho
towel | toalla | serviette | Handtuch/Handtücher | asciugamano | toalha
pillow | almohada | oreiller | Kopfkissen | cuscino | travesseiro
shower | ducha | douche | Dusche | doccia | chuveiro
heating | calefacción | chauffage | Heizung | riscaldamento* | aquecimento*
breakfast | desayuno | petit déjeuner | Frühstück | colazione | café da manhã, pequeno-almoço
lunch | almuerzo | déjeuner | Mittagessen | pranzo | almoço
waiter | camarero, mesero | serveur* | Kellner | cameriere | garçom
invoice | factura | facture | Rechnung* | fattura | fatura
supplier | proveedor | fournisseur | Lieferant/-en | fornitore | fornecedor
deadline | fecha límite | date limite | Abgabetermin | scadenza | prazo*
meeting | reunión/reuniones | réunion | Besprechung/-en | riunione | reunião/reuniões
budget | presupuesto* | budget | Budget | budget | orçamento*
printer | impresora | imprimante | Drucker | stampante | impressora
lecture | clase* | cours magistral | Vorlesung/-en | lezione* | aula*
homework | tarea* | devoirs* | Hausaufgaben | compiti* | lição de casa
exam | examen* | examen* | Klausur/-en | esame* | exame*
slide* | diapositiva | diapositive, diapo | Folie* | diapositiva | slide
blackboard | pizarra | tableau noir | Wandtafel | lavagna | lousa
derivative | derivada | dérivée | Ableitung/-en | derivata | derivada
equation | ecuación/ecuaciones | équation | Gleichung/-en | equazione | equação/equações
square root | raíz cuadrada | racine carrée | Quadratwurzel | radice quadrata | raiz quadrada
prime number | número primo/números primos | nombre premier/nombres premiers | Primzahl/-en | numero primo/numeri primi | número primo/números primos
eigenvalue | valor propio/valores propios | valeur propre/valeurs propres | Eigenwert/-e | autovalore | autovalor
theorem | teorema | théorème | Lehrsatz | teorema | teorema
triangle | triángulo | triangle | Dreieck/-e | triangolo | triângulo
standard deviation | desviación típica | écart type, écart-type | Standardabweichung | deviazione standard | desvio padrão
entropy | entropía | entropie | Entropie | entropia | entropia
acceleration | aceleración | accélération | Beschleunigung | accelerazione | aceleração
friction | rozamiento | frottement | Reibung | attrito | atrito
wavelength | longitud de onda | longueur d'onde | Wellenlänge | lunghezza d'onda | comprimento de onda
photosynthesis | fotosíntesis | photosynthèse | Photosynthese, Fotosynthese | fotosintesi | fotossíntese
chlorophyll | clorofila | chlorophylle | Chlorophyll | clorofilla | clorofila
sunlight | luz solar | lumière du soleil | Sonnenlicht | luce solare | luz solar
oxygen | oxígeno | oxygène | Sauerstoff | ossigeno | oxigênio
hydrogen | hidrógeno | hydrogène | Wasserstoff | idrogeno | hidrogênio
nitrogen | nitrógeno | azote | Stickstoff | azoto | nitrogênio
enzyme | enzima | enzyme | Enzym/-e | enzima | enzima
Monday | lunes | lundi | Montag | lunedì | segunda-feira
Tuesday | martes | mardi | Dienstag | martedì | terça-feira
Wednesday | miércoles | mercredi | Mittwoch | mercoledì | quarta-feira
Thursday | jueves | jeudi | Donnerstag | giovedì | quinta-feira
Friday | viernes | vendredi | Freitag | venerdì | sexta-feira
Saturday | sábado | samedi | Samstag, Sonnabend | sabato | sábado
Sunday | domingo | dimanche | Sonntag | domenica | domingo
today | hoy* | aujourd'hui* | heute* | oggi | hoje
tomorrow | mañana* | demain* | morgen* | domani | amanhã
yesterday | ayer* | hier* | gestern* | ieri | ontem
tonight | esta noche* | ce soir* | heute Abend* | stasera | hoje à noite
the day after tomorrow | pasado mañana | après-demain | übermorgen | dopodomani | depois de amanhã
`

/** These count only where they are the whole of a sentence, or stand before or after its comma. */
export const PHRASES = `
yes, yeah, yep | sí | oui, ouais | ja | sì | sim
no, nope | no | non | nein, nee | no | não
okay, ok, all right, alright | vale, de acuerdo, ok, okay | d'accord, ok, okay | okay, ok, alles klar | va bene, ok, okay | está bem, ok, okay
exactly | exacto | exactement | genau | esatto | exatamente
of course | claro, por supuesto | bien sûr | natürlich, klar | certo | claro
maybe | quizás | peut-être | vielleicht | forse | talvez
hello, hi, hey | hola | bonjour, salut | hallo, guten Tag, hi | ciao, salve | olá, oi
hello everyone, hi everyone | hola a todos | bonjour à tous | hallo zusammen | ciao a tutti | olá a todos
good morning | buenos días | bonjour | guten Morgen | buongiorno | bom dia
good afternoon | buenas tardes | bonjour | guten Tag | buon pomeriggio | boa tarde
good night | buenas noches | bonne nuit | gute Nacht | buonanotte | boa noite
good evening | buenas noches | bonsoir | guten Abend | buonasera | boa noite
goodbye, bye | adiós | au revoir | auf Wiedersehen, tschüss | arrivederci | tchau, adeus
see you later | hasta luego | à plus tard | bis später | a dopo | até logo
see you soon | hasta pronto | à bientôt | bis bald | a presto | até breve
see you tomorrow | hasta mañana | à demain | bis morgen | a domani | até amanhã
welcome | bienvenidos, bienvenido, bienvenida | bienvenue | willkommen, herzlich willkommen | benvenuti, benvenuto | bem-vindos, bem-vindo
please | por favor | s'il vous plaît, s'il te plaît | bitte | per favore | por favor
thank you, thanks | gracias | merci | danke | grazie | obrigado, obrigada
thank you very much, thanks a lot | muchas gracias | merci beaucoup | vielen Dank, danke schön | grazie mille | muito obrigado, muito obrigada
you're welcome | de nada | de rien, je vous en prie | gern geschehen | prego | de nada
excuse me | disculpe, perdone, perdona | excusez-moi, pardon | Entschuldigung, entschuldigen Sie | scusi, mi scusi | com licença
sorry, I'm sorry | lo siento, perdón | désolé, désolée | tut mir leid, es tut mir leid | mi dispiace, scusa | desculpe, desculpa
no problem | no hay problema, no pasa nada | pas de problème | kein Problem | nessun problema | sem problema
how are you | cómo estás, qué tal, cómo está | comment allez-vous, comment ça va | wie geht es Ihnen, wie geht es dir, wie geht's | come stai, come sta | como vai, como você está
I'm fine | estoy bien | je vais bien | mir geht es gut | sto bene | estou bem
nice to meet you | mucho gusto, encantado, encantada | enchanté, enchantée | freut mich | piacere | muito prazer, prazer
what is your name, what's your name | cómo te llamas, cómo se llama usted | comment vous appelez-vous | wie heißen Sie, wie heißt du | come ti chiami | qual é o seu nome
where are you from | de dónde eres | d'où venez-vous | woher kommen Sie, woher kommst du | di dove sei | de onde você é
what time is it | qué hora es | quelle heure est-il | wie spät ist es | che ore sono | que horas são
how much is it, how much is this | cuánto cuesta | combien ça coûte | was kostet das | quanto costa | quanto custa
the bill | la cuenta | l'addition | die Rechnung | il conto | a conta
I'm hungry | tengo hambre | j'ai faim | ich habe Hunger | ho fame | estou com fome
I'm lost | me he perdido, estoy perdido, estoy perdida | je suis perdu, je suis perdue | ich habe mich verlaufen | mi sono perso, mi sono persa | estou perdido, estou perdida
I miss you | te echo de menos, te extraño | tu me manques | ich vermisse dich | mi manchi | sinto sua falta
I love you | te quiero, te amo | je t'aime | ich liebe dich | ti amo | eu te amo
help | socorro, ayuda | au secours | Hilfe | aiuto | socorro
good luck | buena suerte | bonne chance | viel Glück | buona fortuna | boa sorte
congratulations | felicidades, enhorabuena | félicitations | herzlichen Glückwunsch | congratulazioni | parabéns
happy birthday | feliz cumpleaños | joyeux anniversaire | alles Gute zum Geburtstag | buon compleanno | feliz aniversário
enjoy your meal | buen provecho | bon appétit | guten Appetit | buon appetito | bom apetite
`
