# Model-written layouts with fictional clinics and people. typesetting.py describes the syntax.
portal-report:
  type: lab
  record_date: 2026-07-07
  clinic: Heron Lake Animal Medical Center
  page: |
    @ 15 130
    # WINSTON ABARA | Vetmark Reference Laboratories
    @ 15 75 140
    PET OWNER: Abara | Heron Lake Animal Medical Center | LAB ID: 2204411
    SPECIES: Canine | 6 Shore Dr | DATE OF RECEIPT: 7/8/26
    AGE: 9 Years | Heron Lake, MN 56999 | COLLECTION DATE: 7/7/26
    | ATTENDING VET: Kim Ames | DATE OF RESULT: 7/9/26

    @ 15 70 175
    = Chemistry | 7/7/26 | 1/12/25
    @ 15 63 70 105 175
    * TEST | | RESULT | REFERENCE VALUE |
    {Glucose} | | [98] | 63 - 114 ~mg/dL~ | 101
    {IDEXX SDMA} | a | [17] | 0 - 14 ~µg/dL~  H | 11
    {BUN: Creatinine Ratio} | | [21.3] | | 18.0
    {Na: K Ratio} | | [33] | 28 - 37 | 31
    {Bilirubin - Total} | | [<0.1] | 0.0 - 0.3 ~mg/dL~ | 0.2
    {Creatine Kinase} | | [1204] | 10 - 200 ~U/L~  H | 96
    {Hemolysis Index} | b | [1+] | | N
    {Spec cPL} | | [412] | 0 - 200 ~µg/L~  H |
    @ 15
    a  SDMA of 15 to 19 with normal creatinine: recheck in 2 to 4 weeks.
    b  Index of N, 1+, 2+ exhibits no significant effect on chemistry values.
differential:
  type: lab
  record_date: 2026-10-02
  clinic: Oldcastle Vet Centre
  weight_kg: 3.95
  page: |
    @ 15
    # Haematology Report
    @ 15 42 110 140
    Vet practice | Oldcastle Vet Centre | Sample date | 02.10.2026
    Patient | Pip, DSH, 3.95kg | Report date | 03.10.2026

    @ 15 65 80 110 150
    * Test | Flag | Result | Ref. range | Units
    ---
    {White Cell Count} | H | [21.4] | 5.5 – 19.5 | ~x10^9/L~
    {Neutrophils (abs)} | H | [17.76] | 2.50 – 12.50 | ~x10^9/L~
    {Neutrophils %} | | [83] | | ~%~
    {Red Cell Count} | | [7.10] | 5.00 – 10.00 | ~x10^12/L~
    {PCV} | | [0.34] | 0.24 – 0.45 | ~L/L~
    {Platelets} | L | [140] | 200 – 600 | ~x10^9/L~
    @ 15
    Film comment: platelet clumps seen, so the true count is likely over 200.
analyzer-slip:
  type: lab
  record_date: 2026-03-09
  clinic: Dry Creek Vet Clinic
  page: |
    @ 15
    Dry Creek Vet Clinic
    Comprehensive Diagnostic
    09 Mar 2026   11:05 AM
    Sample Type: Dog
    Rotor Lot Number: 5121BB3
    ---
    @ 15 48r 55 85
    {ALB} | [3.4] | 2.5-4.4 | ~G/DL~
    {ALP} | [187]* | 20-150 | ~U/L~
    {AMY} | [655] | 200-1200 | ~U/L~
    {CA} | [10.6] | 8.6-11.8 | ~MG/DL~
    {CRE} | [1.1] | 0.3-1.4 | ~MG/DL~
    {NA+} | [146] | 138-160 | ~MMOL/L~
    {K+} | [4.7] | 3.7-5.8 | ~MMOL/L~
    {TP} | [6.5] | 5.4-8.2 | ~G/DL~
allergy-reaction-levels:
  type: lab
  record_date: 2026-05-26
  clinic: Pinecrest Animal Hospital
  allergies: [storage mite, bermuda grass, turkey]
  unit: AU
  page: |
    @ 15
    # Northstar Allergy Services
    Environmental and food IgE results
    @ 15 110
    Veterinarian: Dr. Oyelaran | Hospital: Pinecrest Animal Hospital
    Drug allergies: none known | Date drawn: 05/26/2026

    @ 15 85 115 145
    + Allergen | Result (AU) | Normal | Level
    + {Storage mite} | [388] | < 100 | High
    + {Bermuda grass} | [204] | < 100 | Moderate positive
    + {Cat epithelium} | [12] | < 100 | Not significant
    + {Turkey} | [950] | < 100 | Very high
    + {Barley} | [104] | < 100 | Borderline positive
    + {Flea saliva} | [0] | < 100 | Not significant
    @ 15

    Positive allergens: storage mite, Bermuda grass, turkey.
invoice-itemized-uk:
  type: invoice
  record_date: 2026-02-03
  clinic: Bramley & Finch Veterinary Surgeons
  unit: GBP
  vaccines: [[Booster - Nobivac Tricat Trio & FeLV, 2026-02-03, 2027-02-03]]
  page: |
    @ 15
    = Bramley & Finch Veterinary Surgeons
    @ 15 120
    Mr O. Vetch | Account: 40012
    The Kennels, Cat Lane | Invoice date: 03/02/2026
    Ripley DE99 3AA | Terms: 14 days

    @ 15 130r 160r 192r
    * Treatment for Smudge | Ex VAT | VAT | Inc VAT
    ---
    {Booster - Nobivac Tricat Trio & FeLV} | 55.00 | 11.00 | [66.00]
    {Advocate Large Cat 3 pipettes} | 27.50 | 5.50 | [33.00]
    {Blood pressure check} | 20.00 | 4.00 | [24.00]
    {Prescription fee} | 15.00 | 3.00 | [18.00]
    ---
    * Totals | 117.50 | 23.50 | £141.00
    Brought forward | | | 12.00
    Received with thanks | | | 153.00

    @ 15
    Next booster due: 3 February 2027
invoice-emergency:
  type: invoice
  record_date: 2026-12-24
  clinic: Tri-County Pet ER
  unit: USD
  weight_kg: 22.7
  page: |
    @ 15 195r
    # Tri-County Pet ER | Statement of Charges
    100 Route 9, Lodi, NJ 07999 | Page 1 of 2
    @ 15
    Referring clinic: Orchard Animal Hospital
    Patient: Bo  Wt: 22.7 kg  Admit: 12/24/2026  Discharge: 12/26/2026

    @ 15 60 140r 190r
    * Provider | Item | Qty | Charge
    Amanda Richardson | {ER exam} | 1 | $[185.00]
    Amanda Richardson | {IV catheter} | 1 | $[96.00]
    Amanda Richardson | {Parvo antigen test} | 1 | $[71.00]
    Amanda Richardson | {Cerenia 10 mg/mL inj} | 2.27 | $[88.53]
    Carried forward | | | $440.53
    >>>
    @ 15 195r
    # Tri-County Pet ER | Page 2 of 2
    @ 15 60 140r 190r
    * Provider | Item | Qty | Charge
    Lee Wu | {Hospitalization, per 12 h} | 4 | $[640.00]
    Lee Wu | {Medical waste fee} | 1 | $[6.50]
    @ 140r 190r
    * Total charges | $1,087.03
    Deposit 12/24/2026 | ($500.00)
    * Balance | $587.03
invoice-french:
  type: invoice
  record_date: 2026-04-09
  clinic: Clinique Vétérinaire des Tilleuls
  unit: EUR
  weight_kg: 4.6
  vaccines: [[Vaccin Purevax RCP, 2026-04-09, 2027-04-09]]
  page: |
    @ 15
    # Clinique Vétérinaire des Tilleuls
    8 rue Haute, 69999 Valmont
    Facture n° 2210 du 09/04/2026
    Animal : Plume (chat), poids : 4,6 kg

    @ 15 110r 140r 165r 192r
    = Désignation | Qté | PU HT | TVA | Total TTC
    {Consultation} | 1 | 35,00 | 20 % | [42,00]
    {Vaccin Purevax RCP} | 1 | 25,00 | 20 % | [30,00]
    {Milbemax chat} | 2 | 6,25 | 20 % | [15,00]
    @ 165r 192r
    Total HT | 72,50 €
    * Total TTC | 87,00 €
    @ 15
    Prochain rappel de vaccin : 09/04/2027
rabies-form:
  type: vaccine
  record_date: 2026-06-01
  clinic: Mesa Verde Animal Clinic
  weight_kg: 4.54
  vaccines: [[Rabies, 2026-06-01, 2027-06-01]]
  page: |
    @ 105c
    # Rabies Vaccination Certificate
    @ 15 60 115 160
    Pet name: | Salem | Tag no.: | 26-0091
    Species: | Feline | Weight: | 10 lbs
    Manufacturer: | Zoetis | Serial no.: | 611920
    Vaccine type: | Killed virus | Lot expires: | 09/14/2026
    Vaccination date: | 06/01/2026 | Expiration date: | 06/01/2027
    @ 15

    I certify that this animal was vaccinated against rabies.
    Mesa Verde Animal Clinic
    4 Canyon Rd, Cortez, CO 81999
kitten-card:
  type: vaccine
  record_date: 2026-09-23
  clinic: Seaview Vets
  vaccines:
    - [Feligen RCP, 2026-08-26, 2026-09-23]
    - [Leucofeligen, 2026-09-23, 2027-09-23]
  page: |
    @ 15 130
    # Kitten Vaccination Card | Seaview Vets
    | Porth TR99 1AA

    @ 15 50 110 150
    + Date | Vaccine used | Weight | Next due
    + /~26/08/26 | Feligen RCP | | /~23/09/26
    + /~23/09/26 | Leucofeligen | | /~23/09/27
    + | | |
vaccine-sentences:
  type: vaccine
  record_date: 2026-11-18
  clinic: Goldenrod Veterinary Hospital
  vaccines:
    - [DHLPP, 2026-11-18, 2027-11-18]
    - [Rabies, 2025-11-12, 2028-11-12]
    - [Bordetella, 2026-05-04, 2027-05-04]
  page: |
    @ 15
    From: Goldenrod Veterinary Hospital
    Sent: December 2, 2026
    Subject: Vaccine records for Archie

    Hi Sam, here is what the boarding kennel needs:
    DHLPP - given Nov 18, 2026, next due Nov 18, 2027
    Rabies - given Nov 12, 2025, next due Nov 12, 2028
    Bordetella - given May 4, 2026, next due May 4, 2027
    Canine influenza - not yet given, due now
reminder-postcard:
  type: other
  clinic: Fairmeadow Animal Hospital
  page: |
    @ 15
    # Time for a visit!
    Luna is due for the following:
    @ 15 90
    Rabies vaccine | 11/15/2026
    FVRCP vaccine | 11/15/2026
    Wellness exam | 11/15/2026
    @ 15
    Call Fairmeadow Animal Hospital at 555-010-0170 to book.
wellness-summary:
  type: other
  record_date: 2026-01-15
  clinic: Stonebridge Pet Clinic
  weight_kg: 6.21
  allergies: [fish, dairy]
  vaccines: [[FVRCP, 2026-01-15, 2029-01-15]]
  page: |
    @ 15
    # Visit Summary
    Stonebridge Pet Clinic | 
    @ 15 60 105 150
    * Date | Weight | Temperature | Heart rate
    Jan 15, 2026 | 13 lb 11 oz | 101.2 F | 180 bpm
    @ 15

    Food allergies: fish and dairy. No known drug allergies.
    Ideal weight: 11 lb. Feed 55 g of dry food a day.
    Vaccines given today: FVRCP
    FVRCP next due Jan 15, 2029

    * Medications
    @ 15 75 120
    * Drug | Dose | Frequency
    {Gabapentin} | [100] ~mg~ | Before visits
    {Lactulose syrup} | [2] ~mL~ | Twice daily
microchip-letter:
  type: other
  record_date: 2026-02-20
  clinic: Westfield Animal Hospital
  page: |
    @ 15
    # Neuter Certificate
    Westfield Animal Hospital, 3 Depot St, Weston, OH 43999

    This certifies that Biscuit, a male dog born 06/18/2025, was neutered on 02/20/2026.
    Microchip 900000412200871. Rabies vaccination is due 07/01/2026.
    Signed 02/23/2026
