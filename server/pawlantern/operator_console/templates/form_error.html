{% if error %}<p class="notice danger" role="alert">{{ error }}</p>{% endif %}
