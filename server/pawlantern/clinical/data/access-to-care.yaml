# The steps offered to an owner who cannot afford or reach a vet.
- call: Phone a clinic anyway and say what you can manage. Many give advice by phone, offer payment plans or start with the most useful test.
- do: Ask local shelters, animal charities and vet schools about low-cost care.
- do: If distance is the problem, ask about a video visit, a mobile vet or a pet taxi.
- avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
  sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
- do: Tell me what you’re seeing, and I’ll help you judge how urgent it is.
