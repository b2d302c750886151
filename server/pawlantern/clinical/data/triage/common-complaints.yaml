# The complaints that Symptom Check offers to tap.
- { label: Vomiting, complaint: single-vomit }
- { label: Diarrhea, complaint: mild-diarrhoea }
- { label: Not eating, complaint: reduced-appetite }
- { label: Limping, complaint: lameness }
- { label: Itchy skin, complaint: itchy-skin }
- { label: Coughing, complaint: cough }
- { label: Low energy, complaint: lethargy }
- { label: Ate something, complaint: unknown-ingestion }
