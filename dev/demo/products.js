import { calculatePercentage, toMoney } from "../../rules/money.js";

// A name that ends in "/kg" is sold by weight.
const PRICES_BY_CATEGORY = {
    Bakery: {
        "Sourdough loaf": 4.2,
        Baguette: 1.8,
        "Wholemeal bread": 2.9,
        Croissant: 1.35,
        "Corn tortillas, 20": 2.1,
        "Bagels, 4": 3.25,
        "Blueberry muffin": 1.75,
        "Pitta bread, 6": 1.95,
        "Burger buns, 4": 2.2,
    },
    Dairy: {
        "Whole milk 1 L": 1.45,
        "Skimmed milk 1 L": 1.4,
        "Oat drink 1 L": 2.35,
        "Butter 250 g": 3.4,
        "Free-range eggs, 12": 4.1,
        "Greek yoghurt 500 g": 2.8,
        "Cheddar 400 g": 5.25,
        "Mozzarella 125 g": 1.6,
        "Crème fraîche 200 ml": 1.9,
        "Manchego/kg": 24,
        "Cream cheese 200 g": 2.3,
    },
    Drinks: {
        "Still water 1.5 L": 0.85,
        "Sparkling water 1 L": 1.1,
        "Orange juice 1 L": 3.2,
        "Apple juice 1 L": 2.6,
        "Cola 2 L": 2.4,
        "Lemonade 330 ml": 1.05,
        "Ground coffee 250 g": 5.8,
        "Instant coffee 100 g": 4.6,
        "Black tea, 50 bags": 2.75,
        "Green tea, 20 bags": 2.2,
        "Lager, 6 cans": 8.5,
        "Red wine 750 ml": 9.9,
        "Rosé wine 750 ml": 8.75,
    },
    Frozen: {
        "Garden peas 900 g": 2.15,
        "Oven chips 1 kg": 2.95,
        "Margherita pizza": 4.5,
        "Vanilla ice cream 1 L": 4.25,
        "Fish fingers, 10": 3.6,
        "Mixed berries 500 g": 4.8,
    },
    "Fruit and veg": {
        "Tomatoes/kg": 3.2,
        "Bananas/kg": 1.6,
        "Apples/kg": 2.9,
        "Oranges/kg": 2.4,
        "Potatoes/kg": 1.3,
        "Onions/kg": 1.45,
        "Carrots/kg": 1.2,
        "Jalapeños/kg": 5.5,
        "Grapes/kg": 5.9,
        Avocado: 1.25,
        Lemon: 0.45,
        Cucumber: 0.9,
        "Romaine lettuce": 1.55,
        "Garlic bulb": 0.6,
        "Mushrooms 250 g": 1.85,
    },
    Household: {
        "Washing-up liquid 500 ml": 1.95,
        "Laundry powder 2 kg": 8.9,
        "Kitchen roll, 2": 2.7,
        "Toilet paper, 9": 6.4,
        "Bin bags, 20": 2.5,
        "Hand soap 250 ml": 1.7,
        "Toothpaste 75 ml": 2.45,
        "Shampoo 400 ml": 3.95,
        "AA batteries, 4": 4.75,
        "Aluminium foil 20 m": 2.85,
        "Sponges, 6": 1.5,
    },
    "Meat and fish": {
        "Chicken breast/kg": 9.8,
        "Minced beef/kg": 11.5,
        "Salmon fillet/kg": 22,
        "Pork sausages, 8": 4.95,
        "Smoked bacon 200 g": 3.85,
        "Sliced ham 150 g": 2.95,
        "Chorizo 225 g": 4.3,
    },
    Pantry: {
        "Basmati rice 1 kg": 3.1,
        "Spaghetti 500 g": 1.25,
        "Penne 500 g": 1.25,
        "Olive oil 500 ml": 7.9,
        "Sunflower oil 1 L": 3.3,
        "Plain flour 1 kg": 1.15,
        "Sugar 1 kg": 1.5,
        "Sea salt 500 g": 0.95,
        "Black pepper 50 g": 2.25,
        "Chopped tomatoes 400 g": 0.9,
        "Black beans 400 g": 1.05,
        "Chickpeas 400 g": 0.95,
        "Tuna in oil 160 g": 1.85,
        "Honey 340 g": 4.9,
        "Peanut butter 340 g": 3.15,
        "Strawberry jam 370 g": 2.65,
        "Porridge oats 1 kg": 2.05,
        "Corn flakes 500 g": 2.85,
        "Mayonnaise 400 g": 2.75,
        "Red lentils 500 g": 1.9,
    },
    Snacks: {
        "Dark chocolate 100 g": 2.1,
        "Milk chocolate 100 g": 1.65,
        "Salted crisps 150 g": 1.8,
        "Tortilla chips 200 g": 2.05,
        "Roasted almonds 200 g": 3.9,
        "Oat biscuits 300 g": 1.55,
        "Popcorn 90 g": 1.3,
        "Mint gum": 0.8,
    },
};

const TAXED_CATEGORIES = ["Drinks", "Household", "Snacks"];
const WEIGHT_SUFFIX = "/kg";

// Prefix 200 is reserved for in-store use, so no code belongs to a real product.
const buildBarcode = serialNumber => {
    const digits = `200${String(serialNumber).padStart(9, "0")}`;
    const weightedSum = [...digits].reduce(
        (sum, digit, index) => sum + digit * (index % 2 ? 3 : 1),
        0,
    );
    return digits + ((10 - (weightedSum % 10)) % 10);
};

export const buildDemoProducts = random =>
    Object.entries(PRICES_BY_CATEGORY).flatMap(
        ([category, prices], categoryIndex) =>
            Object.entries(prices).map(([name, price], index) => {
                const serialNumber = (categoryIndex + 1) * 100 + index;
                return {
                    name: name.replace(WEIGHT_SUFFIX, ""),
                    unit: name.endsWith(WEIGHT_SUFFIX) ? "kg" : "each",
                    sku: `${category.slice(0, 3).toUpperCase()}-${serialNumber}`,
                    barcode: buildBarcode(serialNumber),
                    category,
                    price: toMoney(price),
                    cost: toMoney(
                        calculatePercentage(price, random.drawInteger(55, 75)),
                    ),
                    taxRate: TAXED_CATEGORIES.includes(category) ? "8" : "0",
                };
            }),
    );
