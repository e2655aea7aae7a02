/**
 * Nouns that stories use, in sets of things that are told apart easily. Words joined by "/" are too
 * close to be each other's distractor, and only the first of them is offered as one. Model-written.
 */
interface NounSetSource {
  kind: 'thing' | 'place' | 'animal' | 'role';
  isMass?: boolean;
  /** A WordNet category whose other members also belong to the set. */
  category?: string;
  nouns: string;
}

const SOURCES: readonly NounSetSource[] = [
  {
    kind: 'thing',
    category: 'vegetable',
    nouns:
      'carrot potato/yam bean/pea onion cabbage/lettuce turnip/radish pumpkin tomato cucumber mushroom',
  },
  {
    kind: 'thing',
    category: 'edible fruit',
    nouns:
      'apple pear plum cherry/berry/blackberry/strawberry grape banana mango orange peach coconut nut/acorn',
  },
  {
    kind: 'thing',
    category: 'baked goods',
    nouns: 'cake/bun/muffin pie/tart biscuit/cookie sandwich pancake sausage sweet/candy/chocolate',
  },
  {
    kind: 'thing',
    isMass: true,
    nouns: 'bread/loaf cheese rice soup/stew porridge honey meat butter corn/wheat/grain jam',
  },
  {
    kind: 'thing',
    isMass: true,
    category: 'beverage',
    nouns: 'milk/cream water tea juice/lemonade cocoa/coffee',
  },
  {
    kind: 'thing',
    isMass: true,
    nouns: 'wood/firewood/timber straw/hay/grass sand/soil mud/clay wool/cotton salt coal paper',
  },
  {
    kind: 'thing',
    isMass: true,
    nouns: 'gold/money/treasure silver silk/cloth land food medicine',
  },
  {
    kind: 'thing',
    category: 'garment',
    nouns:
      'coat/jacket/cloak hat/cap/hood scarf/shawl shoe/boot/slipper/sandal glove/mitten shirt/dress belt sock apron',
  },
  {
    kind: 'thing',
    category: 'hand tool',
    nouns:
      'axe/ax/hatchet spade/shovel/hoe rake hammer knife saw broom/brush rope/string/cord ladder net/trap sieve',
  },
  {
    kind: 'thing',
    category: 'weapon',
    nouns: 'sword/dagger spear arrow/bow shield club/stick/staff gun',
  },
  {
    kind: 'thing',
    nouns:
      'stone/rock/pebble shell leaf/leave twig/branch/stick/log feather egg seed/bean flower/rose/daisy bone',
  },
  {
    kind: 'thing',
    nouns:
      'key ring coin/penny necklace/chain crown mirror watch/clock jewel/diamond/pearl/gem bell medal',
  },
  {
    kind: 'thing',
    nouns:
      'letter/note/message/postcard/card map book/diary picture/photo/photograph/painting/drawing ticket newspaper parcel/package/present/gift stamp',
  },
  {
    kind: 'thing',
    nouns:
      'ball kite doll/teddy balloon drum whistle/flute/pipe puzzle pencil/pen/crayon marble harp/fiddle/violin',
  },
  {
    kind: 'thing',
    nouns: 'lamp/lantern/torch candle/match blanket/quilt umbrella pillow/cushion spoon towel comb',
  },
  {
    kind: 'thing',
    isMass: true,
    nouns: 'flour/dough sugar chalk oil pepper/spice paint/ink soap',
  },
  {
    kind: 'thing',
    nouns: 'needle/pin spindle thimble button ribbon/thread nail hook wand compass telescope',
  },
  { kind: 'thing', nouns: 'camera phone/telephone computer/laptop radio television/tv calendar' },
  { kind: 'thing', nouns: 'song/tune story/tale poem/rhyme riddle joke speech' },
  {
    kind: 'thing',
    nouns:
      'party/feast/festival/celebration wedding race/contest/competition concert/show picnic parade/procession meeting battle/war',
  },
  { kind: 'thing', nouns: 'storm/gale flood drought/famine earthquake rainbow' },
  {
    kind: 'thing',
    category: 'vehicle',
    nouns:
      'boat/ship/canoe/raft cart/wagon/carriage/coach bicycle/bike car/van/truck bus train sledge/sled/sleigh wheelbarrow',
  },
  {
    kind: 'place',
    category: 'container',
    nouns:
      'basket box/chest/trunk bag/sack/purse bottle/flask jar/pot/pitcher/jug bucket/pail/can barrel/cask bowl/dish/plate/cup pocket tank/cage',
  },
  {
    kind: 'place',
    nouns:
      'forest/wood/woods/jungle village/town/city desert mountain/hill valley island swamp/marsh',
  },
  { kind: 'place', nouns: 'field/meadow/pasture garden/yard orchard park farmyard greenhouse' },
  { kind: 'place', nouns: 'river/stream/brook/creek pond/pool/lake sea/ocean/bay well waterfall' },
  {
    kind: 'place',
    nouns:
      'castle/palace hut/cottage/cabin/house barn/stable/shed/farm inn/hotel mill church/temple tower cave/den/burrow tent',
  },
  {
    kind: 'place',
    nouns:
      'market/fair/shop/store/bakery school library museum station hospital zoo/aquarium beach/seaside/shore playground',
  },
  { kind: 'place', nouns: 'kitchen bedroom cellar/basement attic/loft hall bathroom classroom' },
  {
    kind: 'place',
    nouns:
      'table/desk bed chair/stool/bench/sofa shelf/cupboard floor/rug/mat oven/stove/hearth/fire/fireplace',
  },
  {
    kind: 'place',
    nouns: 'gate/door fence/wall hedge/bush tree bridge window roof/chimney haystack',
  },
  {
    kind: 'animal',
    category: 'bird',
    nouns:
      'goose duck hen/chicken/rooster/cock swan crow/raven/magpie owl sparrow/robin eagle/hawk parrot dove/pigeon',
  },
  {
    kind: 'animal',
    category: 'invertebrate',
    nouns:
      'spider ant bee/wasp beetle butterfly/moth/caterpillar snail/slug worm grasshopper/cricket',
  },
  {
    kind: 'animal',
    category: 'aquatic vertebrate',
    nouns:
      'fish/goldfish/shark crab/lobster frog/toad turtle/tortoise octopus/squid whale/dolphin seal crocodile/alligator snake/serpent',
  },
  {
    kind: 'animal',
    nouns:
      'dog/puppy/hound cat/kitten horse/pony/donkey cow/ox/bull/calf goat pig rabbit/hare/bunny mouse/rat lamb',
  },
  {
    kind: 'animal',
    category: 'mammal',
    nouns:
      'fox/jackal wolf bear lion tiger/leopard deer/stag monkey/ape elephant squirrel hedgehog camel',
  },
  {
    kind: 'role',
    nouns:
      'farmer/peasant fisherman/sailor hunter/huntsman baker/cook teacher/headmaster doctor/nurse soldier/guard merchant/shopkeeper tailor/shoemaker woodcutter/carpenter miller shepherd blacksmith/smith potter explorer/traveller gardener',
  },
];

export interface NounSet extends Omit<NounSetSource, 'nouns'> {
  /** Each group holds nouns that could be taken for one another. */
  groups: string[][];
}

export const NOUN_SETS: readonly NounSet[] = SOURCES.map(({ nouns, ...set }) => ({
  ...set,
  groups: nouns.split(' ').map((group) => group.split('/')),
}));
