import type { PdfElement } from '../fixtures/pdfDocument';

/** Schoolwork written for this project. The first heading is the title. */
export interface DemoMaterial {
  title: string;
  elements: PdfElement[];
}

function createMaterial(title: string, sections: Record<string, string[]>): DemoMaterial {
  const elements = Object.entries(sections).flatMap(([heading, paragraphs]): PdfElement[] => [
    { type: 'heading', level: 2, text: heading },
    ...paragraphs.map((text) => ({ type: 'paragraph' as const, text })),
  ]);
  return { title, elements: [{ type: 'heading', level: 1, text: title }, ...elements] };
}

export const CHANGING_STATE = createMaterial('Changing State', {
  'Three states': [
    'A **solid** is a material that keeps its own shape. A **liquid** is a material that flows and takes the shape of its container. A **gas** is a material that spreads out to fill any space.',
  ],
  'Heating and cooling': [
    '**Melting** is the change from a solid into a liquid. **Freezing** is the change from a liquid into a solid. Pure water freezes at 0°C and boils at 100°C.',
    '**Evaporation** is the change from a liquid into a gas. **Condensation** is the change from a gas into a liquid. **Sublimation** is the change from a solid straight into a gas.',
  ],
  'The water cycle': [
    '**Precipitation** is water that falls from clouds as rain, snow or hail. **Transpiration** is the loss of water from the leaves of plants. **Runoff** is water that flows over the ground into rivers.',
    'A **thermometer** is an instrument that measures temperature.',
  ],
});

export const FOOD_CHAINS = createMaterial('Food Chains', {
  'Who eats what': [
    'A **producer** is a living thing that makes its own food. A **consumer** is a living thing that gets its energy by eating other living things. A **decomposer** is a living thing that breaks down dead plants and animals.',
    'A **herbivore** is an animal that eats only plants. A **carnivore** is an animal that eats only other animals. An **omnivore** is an animal that eats both plants and animals.',
  ],
  Teeth: [
    'An **incisor** is a front tooth that cuts food. A **canine** is a pointed tooth that tears food. A **molar** is a wide back tooth that grinds food.',
  ],
});

export const CIRCUITS = createMaterial('Simple Circuits', {
  'Parts of a circuit': [
    'A **cell** is a component that pushes electricity around a circuit. A **switch** is a component that opens and closes a circuit. A **bulb** is a component that gives out light. A **buzzer** is a component that makes a sound. A **motor** is a component that produces movement.',
  ],
  Materials: [
    'A **conductor** is a material that lets electricity pass through it. An **insulator** is a material that stops electricity from passing through it.',
  ],
});

export const ROMAN_BRITAIN = createMaterial('Roman Britain', {
  'The invasion': [
    'Julius Caesar landed in Britain in 55 BC. Claudius invaded Britain in AD 43. Boudicca led a revolt against the Romans in AD 60.',
  ],
  'The army': [
    'A **legion** was a unit of about five thousand soldiers. A **centurion** was an officer in charge of eighty men. A **fort** was a walled camp where soldiers lived.',
  ],
  'Life in the towns': [
    'An **aqueduct** was a channel that carried fresh water to a town. A **forum** was an open square used for markets and meetings. A **villa** was a large house in the countryside. A **mosaic** was a picture made from small coloured tiles.',
  ],
});

export const CELLS = createMaterial('Inside a Cell', {
  'Animal cells': [
    'The **nucleus** is the part of a cell that holds its genetic material. The **cytoplasm** is the jelly in which chemical reactions happen. The **cell membrane** is the thin layer that controls what enters and leaves a cell. **Mitochondria** are the structures that release energy by respiration.',
  ],
  'Plant cells': [
    'The **cell wall** is the rigid layer that supports a plant cell. A **chloroplast** is a structure that absorbs light for photosynthesis. The **vacuole** is a space that stores cell sap.',
  ],
  Organisation: [
    'A **tissue** is a group of similar cells that do the same job. An **organ** is a group of tissues that work together.',
  ],
});

const TIMES_TABLE_SUMS = [6, 7, 8, 9].flatMap((factor) => [
  `${factor} × 4 = ____`,
  `${factor} × 12 = ____`,
  `${factor * 3} ÷ ${factor} = ____`,
  `${factor * 11} ÷ ${factor} = ____`,
]);

export const TIMES_TABLES: DemoMaterial = {
  title: 'Times Tables',
  elements: [
    { type: 'heading', level: 1, text: 'Times Tables' },
    { type: 'paragraph', text: 'Work out each answer.' },
    { type: 'list', isNumbered: true, items: TIMES_TABLE_SUMS },
  ],
};

export const FRENCH_ANIMALS: DemoMaterial = {
  title: 'French: Animals',
  elements: [
    { type: 'heading', level: 1, text: 'French: Animals' },
    {
      type: 'table',
      rows: [
        ['**French**', '**English**'],
        ['le chien', 'the dog'],
        ['le chat', 'the cat'],
        ['le cheval', 'the horse'],
        ['le lapin', 'the rabbit'],
        ['le poisson', 'the fish'],
        ['la souris', 'the mouse'],
        ['la vache', 'the cow'],
        ['la chèvre', 'the goat'],
        ['la grenouille', 'the frog'],
        ['le mouton', 'the sheep'],
      ],
    },
  ],
};
