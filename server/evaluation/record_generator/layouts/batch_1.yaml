# Model-written layouts with fictional clinics and people. typesetting.py describes the syntax.
reference-lab-us:
  type: lab
  record_date: 2026-06-03
  clinic: Quarry Hill Animal Hospital
  page: |
    @ 15 120
    # Meridian Diagnostics | Final Report
    @ 15 80 140
    Quarry Hill Animal Hospital | Owner: Dale Pruitt | Accession: NYBB0412
    18 Quarry Rd | Pet: Hobbes | Received: 06/04/2026
    Linwood, NY 14999 | Feline, CM, 11Y | Drawn: 06/03/2026

    @ 15 80 115 155
    = Test Requested | Results | Reference Range | Units
    * Superchem
    {Total Protein} | [7.4] | 5.2-8.8 | ~g/dL~
    {A/G Ratio} | [0.8] | 0.35-1.5 |
    {AST (SGOT)} | [31] | 10-100 | ~IU/L~
    {ALT (SGPT)} | [212] (HIGH) | 10-100 | ~IU/L~
    {Urea Nitrogen} | [28] | 14-36 | ~mg/dL~
    {Creatinine} | [1.4] | 0.6-2.4 | ~mg/dL~
    {Magnesium} | [2.1] | 1.5-2.5 | ~mEq/L~
    {Amylase} | [1,140] | 100-1200 | ~IU/L~
    * Complete Blood Count
    {WBC} | [9.1] | 3.5-16.0 | ~10^3/µL~
    {RBC} | [8.8] | 5.92-9.93 | ~10^6/µL~
    {HCT} | [41] | 29-48 | ~%~
    {Platelet Estimate} | [Adequate] | |
    * Total T4
    {T4} | [7.9] (HIGH) | 0.8-4.0 | ~µg/dL~
    @ 15
    A T4 above 4.0 in a cat over 10 years is consistent with hyperthyroidism.
trend-columns:
  type: lab
  record_date: 2026-10-08
  clinic: Foxglove Veterinary Group
  weight_kg: 24.3
  page: |
    @ 105c
    # Foxglove Veterinary Group
    3 Market Row, Stowbury SN99 2AB
    @ 15 110
    Patient: Maisie (Canine) | Weight: 24.3 kg
    DOB: 04/05/2017 | Printed: 12/10/2026

    @ 15 70 100 130 160
    * Parameter | 02/04/2026 | 08/10/2026 | Unit | Range
    ---
    {Urea} | 7.1 | [12.4] H | ~mmol/L~ | 2.5 - 9.6
    {Creatinine} | 121 | [188] H | ~µmol/L~ | 44 - 159
    {Phosphate} | 1.31 | [1.74] | ~mmol/L~ | 0.81 - 2.20
    {Albumin} | 31 | [29] | ~g/L~ | 22 - 39
    {ALKP} | 88 | [104] | ~U/L~ | 23 - 212
    {Potassium} | | [4.4] | ~mmol/L~ | 3.5 - 5.8
    {Sodium} | 149 | [151] | ~mmol/L~ | 144 - 160
    Lipase | 410 | | U/L | 200 - 1800
german-lab:
  type: lab
  record_date: 2026-03-05
  clinic: Tierarztpraxis am Lindenhof
  page: |
    @ 15
    # Labor Nordwind GmbH
    @ 15 50 120 155
    Einsender: | Tierarztpraxis am Lindenhof | Entnahme: | 05.03.2026
    Patient: | Katze, Minka | Geburtsdatum: | 01.06.2015

    @ 15 85r 95 130 170
    + Parameter | Ergebnis | Einheit | Referenz | Vorwert
    + {Kreatinin} | [176,0] | ~µmol/L~ | < 168 | 150,2
    + {Harnstoff} | [10,9] | ~mmol/L~ | 5,0 - 11,3 | 9,8
    + {Glukose} | [5,4] | ~mmol/L~ | 3,1 - 6,9 | 6,0
    + {Kalium} | [4,1] | ~mmol/L~ | 3,0 - 4,8 | 4,4
    + {Calcium} | [2,45] | ~mmol/L~ | 2,30 - 3,00 | 2,51
    + {ALT} | [61] | ~U/L~ | < 99 | 55
allergy-classes:
  type: lab
  record_date: 2026-04-22
  clinic: Bluestem Pet Clinic
  allergies: [beef, cow's milk, house dust mite]
  unit: kU/L
  page: |
    @ 15
    = Allervia Laboratories - Allergen-Specific IgE Report
    @ 15 110
    Submitting clinic: Bluestem Pet Clinic | Sample date: April 22, 2026
    Patient: Odin, canine | Report date: April 29, 2026

    @ 15 100 150
    * Allergen | kU/L | Class
    ---
    * Foods
    {Beef} | [4.82] | 3
    {Chicken} | [0.12] | 0
    {Cow's milk} | [1.10] | 2
    {Duck} | [0.41] | 1
    {Potato} | [<0.10] | 0
    * Environmental
    {House dust mite} | [19.6] | 4
    {Timothy grass} | [0.22] | 0
    @ 15

    Class 0 = negative, class 1 = equivocal, class 2 or higher = positive.
    Dogs allergic to beef may also react to lamb.
allergy-two-tables:
  type: lab
  record_date: 2026-07-14
  clinic: Marlow Downs Vets
  allergies: [salmon, egg]
  page: |
    @ 15
    # Food Allergy Screen
    @ 15 110
    Practice: Marlow Downs Vets | Date sampled: 14 July 2026
    Animal: Pickle (cat) | Date of birth: 2 Feb 2020

    @ 15 55 110 150
    = Allergen | Result | Allergen | Result
    {Beef} | [Negative] | {Salmon} | [Positive]
    {Pork} | [Negative] | {Tuna} | [Borderline]
    {Lamb} | [Negative] | {Egg} | [Positive]
    {Chicken} | [Negative] | {Wheat} | [Negative]
    {Rabbit} | [Borderline] | {Rice} | [Negative]
invoice-discount-tax:
  type: invoice
  record_date: 2026-09-08
  clinic: Copper Kettle Veterinary Hospital
  weight_kg: 5.08
  unit: USD
  allergies: [amoxicillin]
  vaccines: [[Rabies Feline 1yr, 2026-09-08, 2027-09-08], [FVRCP Booster, 2026-09-08, 2029-09-08]]
  page: |
    @ 15 195r
    # Copper Kettle Veterinary Hospital | INVOICE
    2200 Alder Ave, Brandt, OR 97999 | No. 55102
    Phone 541-555-0133 | Printed 09/10/2026

    @ 15 90 140
    Patient: Clementine | Weight: 11.2 lbs | Allergies: Amoxicillin

    @ 15 38 55 125r 150r 172r 195r
    = Date | Code | Description | Qty | Unit Price | Disc. | Amount
    9/8/2026 | EX100 | {Comprehensive Exam} | 1 | 72.00 | 0.00 | [72.00]
    9/8/2026 | VC210 | {Rabies Feline 1yr} | 1 | 34.00 | 3.40 | [30.60]
    9/8/2026 | VC220 | {FVRCP Booster} | 1 | 38.00 | 3.80 | [34.20]
    9/8/2026 | LB330 | {FeLV/FIV Snap Test} | 1 | 61.50 | 0.00 | [61.50]
    9/8/2026 | SX900 | {Dental with Extractions} | 1 | 1,120.00 | 0.00 | [1,120.00]
    9/8/2026 | RX415 | {Revolution Plus 11.1-22 lb} | 3 | 26.10 | 0.00 | [78.30]
    ---
    @ 170r 195r
    Subtotal | $1,396.60
    Sales Tax | $6.26
    * Total | $1,402.86
    Mastercard x4410 | -$1,402.86

    @ 15 50
    * Clementine is due for:
    09/08/2027 | Rabies Vaccine
    09/08/2029 | Feline Distemper (FVRCP)
    03/08/2027 | Senior Exam
invoice-australia:
  type: invoice
  record_date: 2026-11-03
  clinic: Wattle Creek Vet Surgery
  weight_kg: 31.5
  unit: AUD
  vaccines: [[C5 Vaccination, 2026-11-03, 2027-11-03]]
  page: |
    @ 15 130
    # Tax Invoice | Wattle Creek Vet Surgery
    ABN 00 111 222 333 | 8 Gum St, Yarrow VIC 3999

    @ 15 60 105 150
    * Invoice No | Invoice Date | Due Date | Patient
    88120 | 03/11/2026 | 10/11/2026 | Banjo (31.5 kg)

    @ 15 120 145 170
    + Item | Qty | GST | Total inc GST
    + {C5 Vaccination} | 1 | $11.00 | $[121.00]
    + {ProHeart SR-12 Injection} | 1 | $15.50 | $[170.50]
    + {Anal gland expression} | 1 | $3.00 | $[33.00]
    @ 125 170
    Total includes GST of | $29.50
    * Total | $324.50
    @ 15
    Banjo's next C5 is due 03/11/2027. Next heartworm injection 01/11/2027.
till-receipt:
  type: invoice
  record_date: 2026-02-17
  clinic: Northgate Animal Clinic
  unit: USD
  page: |
    @ 60c
    * NORTHGATE ANIMAL CLINIC
    77 Pine St, Elkton MD 21999
    02/17/26 10:31 AM

    @ 15 105r
    {OFFICE VISIT} | [58.00]
    {CYTOPOINT 30MG INJ} | [112.40]
    {EAR CLEANER 4OZ} | [19.95]
    {NAIL TRIM} | [18.00]

    SUBTOTAL | 208.35
    TAX | 1.20
    * TOTAL | 209.55
    VISA | 209.55
    @ 60c
    THANK YOU
vaccine-card:
  type: vaccine
  record_date: 2026-04-18
  clinic: Tall Oaks Veterinary Clinic
  vaccines:
    - [DA2PP, 2025-03-14, 2025-04-11]
    - [DA2PP, 2025-04-11, 2026-04-11]
    - [Rabies, 2025-04-25, 2026-04-25]
    - [Leptospirosis, 2026-04-18, 2027-04-18]
  page: |
    @ 15
    # Puppy Health Record
    Tall Oaks Veterinary Clinic, 5 Oak Ln, Perry, GA 31999
    @ 15 90
    Name: Waldo | Birthday: 1/9/25

    @ 15 65 110 155
    + Vaccine | Date | Next due | Initials
    + DA2PP | /~3/14/25 | /~4/11/25 | /~JM
    + DA2PP | /~4/11/25 | /~4/11/26 | /~JM
    + Rabies | /~4/25/25 | /~4/25/26 | /~RT
    + Leptospirosis | /~4/18/26 | /~4/18/27 | /~JM
    + Lyme | | |
vaccine-certificate-prose:
  type: vaccine
  record_date: 2026-05-09
  clinic: Larkfield Veterinary Centre
  weight_kg: 4.1
  vaccines: [[Purevax RCP, 2026-05-09, 2027-05-09], [Purevax FeLV, 2026-05-09, 2027-05-08]]
  page: |
    @ 105c
    # Certificate of Vaccination
    @ 15
    This is to certify that Mochi, a 4.1 kg female cat born on 3 March 2022,
    was examined and vaccinated as shown below.

    @ 15 55
    Vaccine: | Purevax RCP
    Batch: | L48211, expires 30/11/2026
    Date given: | 09/05/2026
    Valid until: | 09/05/2027

    Vaccine: | Purevax FeLV
    Batch: | L50017, expires 31/01/2027
    Date given: | 09/05/2026
    Valid until: | 08/05/2027

    @ 15
    Signed: A. Whitcombe MRCVS
    Larkfield Veterinary Centre, 2 Mill Lane, Orley BA99 1ZZ
discharge-table:
  type: other
  record_date: 2026-08-02
  clinic: Riverbend Veterinary Specialists
  weight_kg: 32.39
  allergies: [cephalexin, chicken]
  page: |
    @ 15
    # Riverbend Veterinary Specialists
    * Surgical Discharge Summary
    @ 15 110
    Patient: Duke, 6 y MN Boxer | Admitted: 08/02/2026
    Wt (lb): 71.4 | Recheck: 08/16/2026
    @ 15
    Known allergies: cephalexin (hives), chicken

    Duke had a left TPLO. He received 500 mL of fluids and recovered well.
    Call us if he shows an allergic reaction to any medication.

    @ 15 65 100
    = Medication | Strength | Directions
    {Carprofen} | [75] ~mg~ | 1 tablet twice daily with food
    {Gabapentin} | [300] ~mg~ | 1 capsule every 8 hours
    {Trazodone} | [100] ~mg~ | 1 to 2 tablets as needed
visit-notes:
  type: other
  record_date: 2026-12-01
  clinic: Saltmarsh Animal Care
  weight_kg: 8.6
  allergies: [beef]
  page: |
    @ 15
    * Saltmarsh Animal Care
    Exam Notes, 2026-12-01
    Patient: Juno (canine, FS). Owner: P. Lund

    S: Itchy paws for 3 weeks. No history of drug allergies. Juno is allergic to
    beef, confirmed by diet trial in 2024. Possible chicken allergy.
    O: T 101.4 F, HR 110, weight 8.6 kg, BCS 5/9.
    A: Pododermatitis.
    P: Start {Apoquel} [3.6] ~mg~ twice daily. Recheck on 2026-12-15.
hardware-receipt:
  type: other
  page: |
    @ 15
    # Brindle Hardware
    12 Foundry St, Elkton MD 21999
    Receipt 03/22/2026
    @ 15 110r
    Cat 6 cable 25 ft | 12.99
    Wood screws 1 lb | 8.49
    Total | 21.48
